import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';
import { startDevServer } from './devServer';
import { JOURNEY } from './journey';
import { Tour } from './Tour';

type Look = { width: number; height: number; colorScheme: 'light' | 'dark' };

const FOLDER = 'screenshots';
const FIRST_BUNDLE_WITHIN_MS = 600_000;
const EACH_STEP_WITHIN_MS = 120_000;

const LOOKS: Record<string, Look> = {
  '390-light': { width: 390, height: 844, colorScheme: 'light' },
  '390-dark': { width: 390, height: 844, colorScheme: 'dark' },
  '320-light': { width: 320, height: 568, colorScheme: 'light' },
  '320-dark': { width: 320, height: 568, colorScheme: 'dark' },
};

async function takeTour(browser: Browser, url: string, name: string): Promise<void> {
  const { colorScheme, ...viewport } = LOOKS[name]!;
  const folder = `${FOLDER}/${name}`;
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
  page.setDefaultTimeout(EACH_STEP_WITHIN_MS);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(String(error)));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  try {
    await page.goto(url, { timeout: FIRST_BUNDLE_WITHIN_MS });
    const tour = new Tour(page, folder);
    for (const part of JOURNEY) await part(tour);
  } catch (error) {
    errors.push(String(error));
    await page.screenshot({ path: `${folder}/failure.png` });
  }
  await page.close();
  if (errors.length > 0) throw new Error(`${folder}:\n${errors.join('\n')}`);
  console.log(`Wrote ${folder}`);
}

async function main(names: string[]): Promise<void> {
  const known = Object.keys(LOOKS);
  if (!names.every((name) => known.includes(name))) {
    throw new Error(`Choose from: ${known.join(', ')}`);
  }

  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  rmSync(FOLDER, { recursive: true, force: true });
  const server = await startDevServer();
  try {
    await using browser = await chromium.launch({ executablePath });
    for (const name of names.length > 0 ? names : known) await takeTour(browser, server.url, name);
  } finally {
    server.stop();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
