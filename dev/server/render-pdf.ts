import { findChromium } from './chromium';

/** Prints HTML with scripts and the network off. The page's own `@page` rule sets the paper. */
export async function renderPdf(html: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
