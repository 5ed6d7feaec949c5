import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

type Exported = { bundle: string; assets: { ext: string }[] };

const FOLDER = 'dist';
const LARGEST_MB = 4.3;
/** Two weights of Inter and one icon font. */
const FONT_FILES = 3;
const UNSHIPPED = /^\/(dev|test|scripts|__integration__)\/|__tests__/;

function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(`${FOLDER}/${path}`, 'utf8')) as T;
}

function exportBundles(): Record<string, Exported> {
  // Hermes's compiler is not published for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      FOLDER,
      ...flags,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return readJson<{ fileMetadata: Record<string, Exported> }>('metadata.json').fileMetadata;
}

for (const [platform, { bundle, assets }] of Object.entries(exportBundles())) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const sizeMb = statSync(`${FOLDER}/${bundle}`).size / 1e6;
  const fonts = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} files, ${fonts} fonts`);

  assert.ok(sources.includes('/src/App.tsx'), 'The source map no longer lists paths from the root');
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED.test(source)),
    [],
  );
  assert.ok(sizeMb <= LARGEST_MB, `The ${platform} bundle is over ${LARGEST_MB} MB`);
  assert.equal(fonts, FONT_FILES, 'A font was imported from the root of its package');
}
