import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { expo } from './expo';

/** Compiles the phone entry to Hermes bytecode, and checks that no tooling got into it. */

const OUTPUT = 'dist/phone';
const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const SHIPPED = /^\/?(index\.tsx|src\/|assets\/|node_modules\/|__prelude__|\0)/;

expo([
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT,
  ...PLATFORMS.flatMap((name) => ['--platform', name]),
]);

for (const platform of PLATFORMS) {
  const [bundle] = globSync(`${OUTPUT}/_expo/static/js/${platform}/*.hbc`);
  assert(bundle, `No bytecode for ${platform}`);
  const bytes = readFileSync(bundle);
  assert.equal(bytes.toString('hex', 0, 8), HERMES_MAGIC);

  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  assert(sources.some((source) => source.endsWith('src/phone/device.ts')));
  assert.deepEqual(
    sources.filter((source) => !SHIPPED.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(bytes.length / 1e6).toFixed(1)} MB of bytecode from ${sources.length} modules`,
  );
}
