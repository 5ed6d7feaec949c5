import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A check fails by throwing. */
export type Checks = Record<string, () => void | Promise<void>>;

export const MODULE = 'modules/baycrumb-native';
export const MODULE_ANDROID = `${MODULE}/android/src/main`;
export const KOTLIN_PACKAGE = 'com.baycrumb.nativemodule';
export const KOTLIN = `${MODULE_ANDROID}/java/${KOTLIN_PACKAGE.replaceAll('.', '/')}`;

export function read(path: string): string {
  return readFileSync(path, 'utf8');
}

export function filesIn(folders: string[], extension: string): string[] {
  return folders.flatMap((folder) => {
    const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
    const wanted = names.filter((name) => name.endsWith(extension));
    assert.ok(wanted.length > 0, `${folder} has no ${extension} files`);
    return wanted.map((name) => join(folder, name));
  });
}

/** The first group of every match. No match is a failure, so that a check cannot pass on nothing. */
export function captures(text: string, pattern: RegExp): string[] {
  const found = [...text.matchAll(pattern)].map((match) => match[1]!);
  assert.ok(found.length > 0, `nothing matches ${pattern}`);
  return found;
}

/** Compares without white space, so that the layout of a generated file does not matter. */
export function assertContains(path: string, expected: string): void {
  const squeezed = (text: string): string => text.replace(/\s/g, '');
  assert.ok(squeezed(read(path)).includes(squeezed(expected)), `${path} lacks ${expected}`);
}
