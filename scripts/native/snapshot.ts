import assert from 'node:assert/strict';
import { SNAPSHOT_VERSION } from '@/domain/snapshot';
import { captures, KOTLIN, read, type Checks } from './check';

const SWIFT_SNAPSHOT = 'plugins/swift/shared/Snapshot.swift';

type Field = { name: string; type: string; optional: boolean };

/** For each TypeScript type, the Swift types and Kotlin JSON getters that can read it. */
const READABLE_AS: Record<string, string[]> = {
  string: ['String'],
  boolean: ['Bool', 'Boolean'],
  // A time in milliseconds overflows Kotlin's Int.
  number: ['Double', 'Long'],
  'typeof SNAPSHOT_VERSION': ['Int'],
  MeterSnapshot: ['JSONObject'],
};

function fieldsIn(source: string, pattern: RegExp): Field[] {
  const fields = [...source.matchAll(pattern)].map(({ groups }) => ({
    name: groups!.name!,
    type: groups!.type!,
    optional: groups!.optional !== undefined,
  }));
  assert.ok(fields.length > 0, `no field matches ${pattern}`);
  return fields;
}

function typeScriptFields(typeName: string): Field[] {
  const declaration = new RegExp(`export type ${typeName} = \\{(.*?)\\n\\};`, 'gs');
  const [body] = captures(read('src/domain/snapshot.ts'), declaration);
  return fieldsIn(body!, /^ {2}(?<name>\w+)(?<optional>\?)?: (?<type>.+);$/gm);
}

function swiftFields(): Field[] {
  const [body] = captures(read(SWIFT_SNAPSHOT), /struct Snapshot: Decodable \{(.*?)\n\}/gs);
  return fieldsIn(body!, /(?:let|var) (?<name>\w+): (?<type>[^\s?]+)(?<optional>\?)?/g);
}

function kotlinFields(fileName: string): Field[] {
  const getter = /\.(?:get|(?<optional>opt))(?<type>\w*)\("(?<name>\w+)"/g;
  return fieldsIn(read(`${KOTLIN}/${fileName}`), getter);
}

function assertReadable(nativeFields: Field[], typeName: string): void {
  const written = typeScriptFields(typeName);
  for (const { name, type, optional } of nativeFields) {
    const field = written.find((candidate) => candidate.name === name);
    assert.ok(field, `${typeName} has no ${name}`);
    assert.ok(READABLE_AS[field.type]?.includes(type), `${name} is ${field.type}, not ${type}`);
    assert.ok(optional || !field.optional, `${name} can be absent, but native code requires it`);
  }
}

export const snapshotChecks: Checks = {
  'Snapshot: Swift reads only what TypeScript writes': () => {
    assertReadable(swiftFields(), 'Snapshot');
  },

  'Snapshot: Kotlin reads only what TypeScript writes': () => {
    assertReadable(kotlinFields('Snapshot.kt'), 'Snapshot');
    assertReadable(kotlinFields('Meter.kt'), 'MeterSnapshot');
  },

  'Snapshot: all three languages have the same version': () => {
    const swift = captures(read(SWIFT_SNAPSHOT), /supportedVersion = (\d+)/g);
    const kotlin = captures(read(`${KOTLIN}/Snapshot.kt`), /SUPPORTED_VERSION = (\d+)/g);
    assert.deepEqual([...swift, ...kotlin].map(Number), [SNAPSHOT_VERSION, SNAPSHOT_VERSION]);
  },
};
