import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

const port = Number(process.env.E2E_PORT ?? 8181);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/warm-up.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    env: { BROWSER: 'none' },
    // Only a server that was named on purpose is trusted to serve this checkout.
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    stderr: 'ignore',
    timeout: 300_000,
  },
});
