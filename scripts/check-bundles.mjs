// Checks the output of `expo export --source-maps`: bundle sizes, and no development code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.|\/node_modules\/(react-dom|react-native-web)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(
    sources.includes('/src/create-app.tsx'),
    `${bundlePath}.map has unexpected source paths`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
