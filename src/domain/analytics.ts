type NoProps = Record<string, never>;

/** Every event there is. Props are words from fixed lists, so no place or typed text can fit. */
export type UsageEvents = {
  spot_saved: { source: 'gps' | 'estimated' };
  save_undone: NoProps;
  parking_ended: NoProps;
  details_saved: NoProps;
  photo_saved: NoProps;
  meter_wound: { how: 'started' | 'extended' };
  meter_cancelled: NoProps;
  find_opened: NoProps;
  past_spot_deleted: NoProps;
};

export type UsageEvent = { name: keyof UsageEvents; props: Record<string, string | number> };

export type CrashReport = { name: string; frames: string[] };

/** An error's message can quote a note, a street or coordinates, so it is never reported. */
export function crashReportOf(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { name: 'UnknownError', frames: [] };
  // The message is cut out whole first, as one of its lines could pass for a frame.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  const frames = lines.map((line) => line.trim()).filter((line) => line.startsWith('at '));
  return { name: error.name, frames };
}
