import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { XML } from 'expo/config-plugins';
import { linkTo } from '@/domain/links';
import { LIGHT, type Palette } from '@/theme/palette';
import config from '../../app.config';
import {
  assertContains,
  captures,
  filesIn,
  KOTLIN,
  KOTLIN_PACKAGE,
  MODULE_ANDROID,
  read,
  type Checks,
} from './check';

const APP = 'android/app/src/main';
const APP_MANIFEST = `${APP}/AndroidManifest.xml`;
const SHORTCUTS = `${APP}/res/xml/shortcuts.xml`;
const MODULE_MANIFEST = `${MODULE_ANDROID}/AndroidManifest.xml`;
const RESOURCES = `${MODULE_ANDROID}/res`;

/** The manifest's element for a class holds each expected text, and the class exists. */
function assertDeclared(tag: string, className: string, expected: string[]): void {
  const element = new RegExp(`<${tag}\\s+android:name="\\.${className}"(.*?)</${tag}>`, 'gs');
  const [declaration] = captures(read(MODULE_MANIFEST), element);
  for (const text of expected) assert.ok(declaration!.includes(text), `${className} lacks ${text}`);
  assertContains(`${KOTLIN}/${className}.kt`, `class ${className} :`);
}

/** Each as "type/name". */
function resourcesDefinedIn(path: string): string[] {
  const folder = basename(dirname(path));
  if (folder === 'values') {
    const values = [...read(path).matchAll(/<(?:string-)?(\w+) name="(\w+)"/g)];
    return values.map(([, type, name]) => `${type}/${name}`);
  }
  const ids = [...read(path).matchAll(/@\+(id\/\w+)/g)].map((match) => match[1]!);
  return [`${folder}/${basename(path, '.xml')}`, ...ids];
}

function resourcesUsed(): string[] {
  const kotlin = filesIn([KOTLIN], '.kt').map(read).join('');
  const xml = [...filesIn([MODULE_ANDROID], '.xml'), APP_MANIFEST, SHORTCUTS].map(read).join('');
  return [
    ...captures(kotlin, /(?<!android\.)\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...captures(xml, /@(\w+\/baycrumb\w*)/gi),
  ];
}

export const androidChecks: Checks = {
  'Android: the widget receiver is declared': () => {
    const expected = ['exported="false"', 'action.APPWIDGET_UPDATE"', '"@xml/baycrumb_widget"'];
    assertDeclared('receiver', 'ParkingWidget', expected);
  },

  'Android: the widget is allowed on the lock screen': () => {
    assertContains(`${RESOURCES}/xml/baycrumb_widget.xml`, 'widgetCategory="home_screen|keyguard"');
  },

  'Android: the surfaces are redrawn after a reboot or an update': () => {
    const expected = ['exported="false"', 'action.BOOT_COMPLETED"', 'action.MY_PACKAGE_REPLACED"'];
    assertDeclared('receiver', 'RefreshReceiver', expected);
    assertContains(APP_MANIFEST, '"android.permission.RECEIVE_BOOT_COMPLETED"/>');
  },

  'Android: the tile is offered to the system alone': () => {
    const expected = ['exported="true"', 'permission.BIND_QUICK_SETTINGS_TILE"', 'action.QS_TILE"'];
    assertDeclared('service', 'ParkingTile', expected);
  },

  'Android: the launcher has a shortcut for each action': () => {
    assertContains(APP_MANIFEST, '"android.app.shortcuts" android:resource="@xml/shortcuts"');
    assertContains(SHORTCUTS, '<capability android:name="actions.intent.OPEN_APP_FEATURE">');
    const links = captures(read(SHORTCUTS), /android:data="(.*?)"/g);
    assert.deepEqual(links, [linkTo('save'), linkTo('find')]);
  },

  'Android: every shortcut opens ShortcutActivity': () => {
    const packages = new Set(captures(read(SHORTCUTS), /targetPackage="(.*?)"/g));
    const classes = new Set(captures(read(SHORTCUTS), /targetClass="(.*?)"/g));
    assert.deepEqual([...packages], [config.android?.package]);
    assert.deepEqual([...classes], [`${KOTLIN_PACKAGE}.ShortcutActivity`]);
    assertContains(MODULE_MANIFEST, '<activity android:name=".ShortcutActivity"');
    assertContains(`${KOTLIN}/ShortcutActivity.kt`, 'class ShortcutActivity :');
  },

  'Android: MainActivity hands links to the module': () => {
    const [activity] = filesIn([APP], 'MainActivity.kt');
    assertContains(APP_MANIFEST, '<data android:scheme="baycrumb"/>');
    assertContains(activity!, `${KOTLIN_PACKAGE}.PendingLink.onCreate(`);
    assertContains(activity!, `${KOTLIN_PACKAGE}.PendingLink.onNewIntent(`);
  },

  'Android: every resource that is used exists': () => {
    const defined = filesIn([RESOURCES], '.xml').flatMap(resourcesDefinedIn);
    for (const name of resourcesUsed()) assert.ok(defined.includes(name), `${name} is missing`);
  },

  'Android: the colours match the palette': () => {
    const path = `${RESOURCES}/values/colors.xml`;
    for (const name of captures(read(path), /name="baycrumb_(\w+)"/g)) {
      const key = name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());
      assertContains(path, `"baycrumb_${name}">${LIGHT[key as keyof Palette]}<`);
    }
  },

  'Android: every XML file parses': async () => {
    for (const path of filesIn([APP, MODULE_ANDROID], '.xml')) {
      await assert.doesNotReject(XML.parseXMLAsync(read(path)), path);
    }
  },
};
