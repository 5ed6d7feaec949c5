import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { filesIn, KOTLIN, MODULE, read, type Checks } from './check';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot read, and makes up an empty node for a missing token. */
function faultsIn(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(faultsIn);
}

function assertParses(language: 'swift' | 'kotlin', paths: string[]): void {
  const places = paths.flatMap((path) => {
    const faults = faultsIn(parse(language, read(path)).root());
    return faults.map((fault) => `${path}:${fault.range().start.line + 1}`);
  });
  assert.ok(places.length === 0, `syntax errors at ${places.join(', ')}`);
}

export const syntaxChecks: Checks = {
  'Syntax: every Swift file parses': () => {
    assertParses('swift', filesIn(['plugins/swift', `${MODULE}/ios`, 'ios'], '.swift'));
  },

  'Syntax: every Kotlin file parses': () => {
    assertParses('kotlin', filesIn([KOTLIN, 'android'], '.kt'));
  },
};
