import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';
import { startDevServer } from './devServer';
import { JOURNEY } from './journey';
import { Tour } from './Tour';

type Look = { width: number; height: number; colorScheme: 'light' | 'dark' };

const FOLDER = 'screenshots';
const FIRST_BUNDLE_WITHIN_MS = 600_000;

const LOOKS: Look[] = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
];

async function takeTour(browser: Browser, url: string, look: Look): Promise<void> {
  const { colorScheme, ...viewport } = look;
  const folder = `${FOLDER}/${viewport.width}-${colorScheme}`;
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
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

async function main(): Promise<void> {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  rmSync(FOLDER, { recursive: true, force: true });
  const server = await startDevServer();
  try {
    await using browser = await chromium.launch({ executablePath });
    for (const look of LOOKS) await takeTour(browser, server.url, look);
  } finally {
    server.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
