/* Checks the production export for dev code and for its size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BYTECODE_BYTES = 4_500_000;

function parseJsonFile(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = parseJsonFile(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = parseJsonFile(`${bundlePath}.map`);
  const devSources = sources.filter((source) =>
    /^\/(dev|test)\/|^\/src\/.*\.test\.js$/.test(source),
  );
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  assert.ok(
    sources.includes('/src/App.js'),
    `the ${platform} source map does not list /src/App.js`,
  );
  assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `the ${platform} bundle has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
  );
}
