import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { sampleBook } from '../bench/sample/cache';
import { localDate } from '../src/core/base/calendar';

/** Runs the dev entry on a small made-up business dated around today. */
async function main() {
  const today = localDate(new Date());
  copyFileSync(await sampleBook('demo', 1, `${today}T07:00`), 'dev/public/demo.db');
  const { status } = spawnSync(
    process.execPath,
    [
      process.env.npm_execpath ?? '',
      'run',
      'dev',
      '--',
      '--port',
      '8090',
      ...process.argv.slice(2),
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEMO: today },
    },
  );
  process.exitCode = status ?? 0;
}

void main();
