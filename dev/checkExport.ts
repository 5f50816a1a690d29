// Exports the iOS and Android bundles of index.ts, and checks their contents and size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import { execa } from 'execa';
import { HEADLESS_EXPO_ENVIRONMENT } from './expo.ts';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 8_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|server)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

await execa(
  'expo',
  [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: { ...HEADLESS_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const [platform, { bundle, assets }] of Object.entries(
  readOutputJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = sumBy(
    uniq([bundle, ...assets.map((asset) => asset.path)]),
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  console.log(`${platform}: ${byteCount} bytes of bytecode and assets, ${sources.length} modules`);

  assert(sources.includes('/app/App.tsx'), `The ${platform} source map must list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(
    byteCount <= MAX_EXPORT_BYTES,
    `The ${platform} export must have at most ${MAX_EXPORT_BYTES} bytes`,
  );
}
