import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_ANDROID_BYTECODE = 5_500_000;
const MAX_ANDROID_ASSETS = 2_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const sizeOf = (path) => statSync(`mobile/dist/${path}`).size;
const { android, ios } = readJson('mobile/dist/metadata.json').fileMetadata;

const sourceMaps = [
  ...[android, ios].map(({ bundle }) => `mobile/dist/${bundle}.map`),
  ...readdirSync('server/dist').flatMap((name) =>
    name.endsWith('.map') ? `server/dist/${name}` : [],
  ),
];
for (const path of sourceMaps) {
  const ours = readJson(path).sources.filter((source) => !source.includes('node_modules'));
  assert(ours.length > 0, `${path} names no source`);
  const strays = ours.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source));
  assert.deepEqual(strays, [], `${path} holds code that isn't for release`);
}

const bytecode = sizeOf(android.bundle);
const assets = android.assets.reduce((total, { path }) => total + sizeOf(path), 0);
console.log(`Android: ${bytecode} bytes of bytecode, ${assets} bytes of fonts and images`);
assert(
  bytecode <= MAX_ANDROID_BYTECODE && assets <= MAX_ANDROID_ASSETS,
  'The Android bundle is too big',
);
