export const TONES = {
  neutral: { fill: 'field', text: 'secondaryText' },
  info: { fill: 'accentTint', text: 'accentText' },
  good: { fill: 'goodTint', text: 'goodText' },
  caution: { fill: 'cautionTint', text: 'cautionText' },
  alarm: { fill: 'alarmTint', text: 'alarmText' },
} as const;

export type Tone = keyof typeof TONES;
