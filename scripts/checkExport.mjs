/* Fails if a production bundle contains a module from dev/ or test/. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const DEV_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.js$/;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  assert.ok(sources.includes('/src/App.js'), `the ${platform} source map lacks /src/App.js`);
  assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
