import type { WidgetTimelineEntry } from 'expo-widgets';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Snapshot } from '@/domain/snapshot';
import { LIGHT } from '@/theme/palette';

/** The navy card looks the same in light and dark. */
const COLORS = {
  ground: LIGHT.hero,
  text: LIGHT.heroText,
  secondaryText: LIGHT.heroSecondaryText,
  alarm: LIGHT.heroAlarm,
};

/** A Live Activity holds 4 KB. It has three such texts, and escaping can take 7 bytes a unit. */
const LONGEST_LIVE_TEXT_UNITS = 150;

type Drawing = { colors: typeof COLORS; expired: boolean };

export type WidgetProps = Snapshot & Drawing;

export type LiveStatusProps = Drawing &
  Pick<Snapshot, 'appName' | 'title' | 'detail' | 'brief' | 'away' | 'meter'>;

/** When the meter will run out, if that is still to come. */
export function comingExpiry({ meter }: Snapshot, nowMs: number): Date | undefined {
  return meter && meter.expiresAtMs > nowMs ? new Date(meter.expiresAtMs) : undefined;
}

/** The second entry is what turns the widget to "Expired" while the app is closed. */
export function widgetTimeline(
  snapshot: Snapshot,
  nowMs: number,
): WidgetTimelineEntry<WidgetProps>[] {
  const props = { ...snapshot, ...drawingAt(snapshot, nowMs) };
  const current = { date: new Date(nowMs), props };
  const expiry = comingExpiry(snapshot, nowMs);
  return expiry ? [current, { date: expiry, props: { ...props, expired: true } }] : [current];
}

export function liveStatusProps(snapshot: Snapshot, nowMs: number): LiveStatusProps {
  return {
    appName: snapshot.appName,
    title: shortened(snapshot.title),
    detail: shortened(snapshot.detail),
    brief: shortened(snapshot.brief),
    away: snapshot.away,
    meter: snapshot.meter,
    ...drawingAt(snapshot, nowMs),
  };
}

function drawingAt({ meter }: Snapshot, nowMs: number): Drawing {
  return { colors: COLORS, expired: meter !== undefined && meter.expiresAtMs <= nowMs };
}

function shortened(text: string): string {
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length > LONGEST_LIVE_TEXT_UNITS) return `${kept}…`;
    kept += character;
  }
  return kept;
}
