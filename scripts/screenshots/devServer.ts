import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const PORT = 8097;
const START_WITHIN_S = 120;

/** Starts `npm run dev` without the network or a browser of its own. */
export async function startDevServer(): Promise<{ url: string; stop(): void }> {
  const url = `http://localhost:${PORT}`;
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const server = spawn('npm', ['run', '--silent', 'dev', '--', '--port', String(PORT)], {
    env: { ...process.env, ...offline, BROWSER: 'none', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  // The minus signals the whole group, as Metro is a grandchild.
  const stop = (): void => void (server.exitCode === null && process.kill(-server.pid!));
  process.once('SIGINT', stop);

  for (let waitedS = 0; waitedS < START_WITHIN_S && server.exitCode === null; waitedS++) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return { url, stop };
    await setTimeout(1000);
  }
  stop();
  throw new Error(`The dev server did not start on port ${PORT}`);
}
