import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext, type Context } from 'node:vm';
import type { LiveActivityLayout, WidgetFamily } from 'expo-widgets';
import type { Snapshot } from '@/domain/snapshot';
import LiveStatus from '@/widgets/LiveStatus';
import ParkingWidget from '@/widgets/ParkingWidget';
import { widgetTimeline, type LiveStatusProps } from '@/widgets/props';

/** What the runtime hands to SwiftUI. */
export type DrawnView = {
  type: string;
  props: {
    text?: string;
    title?: string;
    systemName?: string;
    timerInterval?: { lower: number; upper: number };
    modifiers?: Record<string, unknown>[];
    children?: DrawnView | (DrawnView | null)[] | null;
  };
};

const ROOT = join(__dirname, '..');
const PACKAGES = join(ROOT, 'node_modules');

let runtime: Context | undefined;

/** The words that the iOS widget shows, in order. By default a meter has only just started. */
export function widgetTexts(
  snapshot: Snapshot,
  family: WidgetFamily,
  nowMs: number = snapshot.meter?.startsAtMs ?? 0,
): string[] {
  const [current] = widgetTimeline(snapshot, nowMs);
  return textsOf(drawWidget(current!.props, { widgetFamily: family }));
}

export function drawWidget(props: object, environment: object): DrawnView {
  return draw(ParkingWidget, props, environment);
}

export function drawLiveStatus(
  props: LiveStatusProps,
  environment: object = {},
): Record<keyof LiveActivityLayout, DrawnView> {
  return draw(LiveStatus, props, environment);
}

/** Stands for a countdown among the texts, as iOS writes its digits. */
export function countdownTo(timeMs: number): string {
  return `countdown to ${new Date(timeMs).toISOString()}`;
}

export function textsOf(view: DrawnView | null | undefined): string[] {
  if (!view) return [];
  const { text, title, timerInterval, children } = view.props;
  const own = timerInterval ? countdownTo(timerInterval.upper) : (text ?? title);
  return own === undefined ? [children].flat().flatMap(textsOf) : [own];
}

/** Babel has already turned the layout into source text, which is how a phone gets it too. */
function draw<Drawn>(layout: unknown, props: object, environment: object): Drawn {
  runtime ??= startRuntime();
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
}

function startRuntime(): Context {
  const versions = ['expo-widgets', '@expo/ui'].map(versionOf).join('-');
  const bundle = join(PACKAGES, '.cache/widget-runtime', `${versions}.js`);
  if (!existsSync(bundle)) build(bundle);
  const context = createContext();
  runInContext(readFileSync(bundle, 'utf8'), context);
  return context;
}

function versionOf(name: string): string {
  return JSON.parse(readFileSync(join(PACKAGES, name, 'package.json'), 'utf8')).version;
}

/** Builds under another name first, so that a second worker never reads half a file. */
function build(bundle: string): void {
  const draft = `${bundle}.${randomUUID()}`;
  const script = join(PACKAGES, 'expo-widgets/scripts/build-bundle.mjs');
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  mkdirSync(dirname(bundle), { recursive: true });
  execFileSync(process.execPath, [script, ROOT, '--bundle-output', draft], {
    env: { ...process.env, ...offline, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  renameSync(draft, bundle);
}
