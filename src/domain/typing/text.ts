import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The value that was typed, or why it cannot be used. */
export type Reading<Value, Problem> = { value: Value } | { problem: Problem };

/** Arabic, Persian, Devanagari, Bengali and Thai keypads each have their own ten digits. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Lower case, with the digits 0–9 whichever keypad they came from. */
export function plainText(typed: string): string {
  const characters = [...typed.normalize('NFKC').replace(DIRECTION_MARKS, '')];
  return characters.map(plainDigit).join('').trim().toLowerCase();
}

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = OTHER_ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

/** An empty box is 0. Null means that it holds something other than a whole number. */
export function readWholeNumber(typed: string): number | null {
  const digits = plainText(typed).replace(/\s/g, '');
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** Counts as people do: a flag or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function textOrNull(typed: string): string | null {
  return typed.trim() === '' ? null : typed;
}
