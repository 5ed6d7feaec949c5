import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { androidChecks } from './android';
import { bridgeChecks } from './bridge';
import type { Checks } from './check';
import { iosChecks } from './ios';
import { snapshotChecks } from './snapshot';
import { syntaxChecks } from './syntax';

const ROOT = join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

const CHECKS: Checks = {
  ...iosChecks,
  ...androidChecks,
  ...bridgeChecks,
  ...snapshotChecks,
  ...syntaxChecks,
};

function prebuildIn(folder: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE },
    stdio: 'inherit',
  });
}

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`ok    ${name}`);
    } catch (error) {
      console.log(`FAIL  ${name}\n      ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

/** Works in a copy, which leaves a developer's own ios/ and android/ alone. */
async function main(): Promise<void> {
  const copy = mkdtempSync(join(tmpdir(), 'baycrumb-native-'));
  try {
    prebuildIn(copy);
    process.chdir(copy);
    await runChecks();
  } finally {
    process.chdir(ROOT);
    rmSync(copy, { recursive: true });
  }
}

void main();
