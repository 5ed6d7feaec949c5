export type Units = 'm' | 'ft';

export type Settings = {
  defaultLeadMin: number;
  haptics: boolean;
  units: Units;
  heightCm: number | null;
  streetLookup: boolean;
  analyticsOptOut: boolean;
  onboarded: boolean;
};

export function defaultSettings(units: Units): Settings {
  return {
    defaultLeadMin: 15,
    haptics: true,
    units,
    heightCm: null,
    streetLookup: true,
    analyticsOptOut: false,
    onboarded: false,
  };
}
