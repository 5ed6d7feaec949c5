import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { actionOfLink } from '@/domain/links';
import { captures, filesIn, KOTLIN, KOTLIN_PACKAGE, MODULE, read, type Checks } from './check';

const NATIVE_FUNCTION = /Function\("(\w+)"\)/g;

function autolinked(platform: 'apple' | 'android'): string {
  const autolinking = require.resolve('expo/bin/autolinking');
  const command = [autolinking, 'resolve', '--platform', platform, '--json'];
  return execFileSync(process.execPath, command, { encoding: 'utf8' });
}

/** The module's TypeScript class lists the shared functions, then a block for each platform. */
function declaredFunctions(platform: 'iOS' | 'Android'): string[] {
  const [body] = captures(read(`${MODULE}/index.ts`), /declare class .*?\{\n(.*?)\n\}/gs);
  const [shared, ...blocks] = body!.split('\n\n');
  const own = blocks.filter((block) => block.includes(`// ${platform} only.`));
  return captures([shared, ...own].join('\n'), /^ {2}(\w+)\(/gm).sort();
}

function assertAgree(pattern: RegExp, first: string, second: string): void {
  assert.deepEqual(captures(read(first), pattern), captures(read(second), pattern));
}

/** Names that are spelled out in two places which no compiler compares. */
export const bridgeChecks: Checks = {
  'Module: autolinking finds it on both platforms': () => {
    const apple = autolinked('apple');
    assert.ok(apple.includes('"BaycrumbNativeModule"'), 'the Swift module is not linked');
    assert.ok(apple.includes('"LinkSubscriber"'), 'the link subscriber is not linked');
    const kotlinModule = `"${KOTLIN_PACKAGE}.BaycrumbNativeModule"`;
    assert.ok(autolinked('android').includes(kotlinModule), 'the Kotlin module is not linked');
  },

  'Module: Swift defines the functions that TypeScript calls': () => {
    const defined = captures(read(`${MODULE}/ios/BaycrumbNativeModule.swift`), NATIVE_FUNCTION);
    assert.deepEqual(defined.sort(), declaredFunctions('iOS'));
  },

  'Module: Kotlin defines the functions that TypeScript calls': () => {
    const defined = captures(read(`${KOTLIN}/BaycrumbNativeModule.kt`), NATIVE_FUNCTION);
    assert.deepEqual(defined.sort(), declaredFunctions('Android'));
  },

  'Module: the intents read the file that it writes': () => {
    const path = /appendingPathComponent\("(.*?)"/g;
    assertAgree(path, `${MODULE}/ios/SnapshotFile.swift`, 'plugins/swift/shared/Snapshot.swift');
  },

  'Module: it listens for the notification that the intents post': () => {
    const name = /Notification\.Name\("(.*?)"/g;
    assertAgree(
      name,
      `${MODULE}/ios/LinkSubscriber.swift`,
      'plugins/swift/shared/IntentLink.swift',
    );
  },

  'Module: every link in native code names an action': () => {
    const paths = [...filesIn(['plugins/swift'], '.swift'), ...filesIn([KOTLIN], '.kt')];
    for (const link of captures(paths.map(read).join(''), /"(\w+:\/\/\w+)"/g)) {
      assert.ok(actionOfLink(link), `${link} names no action`);
    }
  },
};
