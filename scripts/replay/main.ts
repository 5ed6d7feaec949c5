import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseScenario } from '../../dev/scenarios/format';
import { replay } from './replay';

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) return fail('Usage: npm run --silent replay -- FILE...');
  for (const file of files) {
    try {
      // npm runs scripts from the project's root, and says where it was called from.
      const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
      const events = parseScenario(new TextDecoder().decode(bytes));
      console.log(JSON.stringify({ reports: await replay(events) }));
    } catch (error) {
      return fail(`${file}: ${(error as Error).message}`);
    }
  }
}

void main(process.argv.slice(2));
