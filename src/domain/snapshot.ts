/** Native code ignores a snapshot of any other version, as one can outlive an app update. */
export const SNAPSHOT_VERSION = 1;

/** Holds the words for both sides of the expiry, since the app may be closed when it comes. */
export type MeterSnapshot = {
  startsAtMs: number;
  expiresAtMs: number;
  /** "Until 14:37". */
  runningCaption: string;
  /** "Expired", which takes the countdown's place. */
  expiredLabel: string;
  /** "Ran out at 14:37". */
  expiredCaption: string;
};

/**
 * Everything shown or spoken outside the app, already worded. What is unknown is left out, because
 * iOS keeps widget data in UserDefaults, which refuses null.
 */
export type Snapshot = {
  version: typeof SNAPSHOT_VERSION;
  appName: string;
  parked: boolean;
  /** "Parked" or "Not parked", for where the place must stay hidden. */
  status: string;
  /** The street, "Your car" or "No spot saved". */
  title: string;
  /** "Level −2 · Bay B14". */
  detail: string;
  /** The one most useful word, for the smallest spaces: "B14". */
  brief: string;
  /** One line with the most exact part first, as its end may be cut: "Bay B14 · Level −2 · …". */
  summary: string;
  /** The reply to "Where is my car?". */
  answer: string;
  /** "Save spot" or "Find my car". */
  actionLabel: string;
  actionLink: string;
  /** "240 m away on 7 Jan, 14:02". */
  away?: string;
  /** For home screen widgets only, because anyone can read a lock screen. */
  note?: string;
  meter?: MeterSnapshot;
};
