import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '@/domain/locale';

export function readPhoneLocale(): Locale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    tag: languageTag,
    uses24HourClock: uses24hourClock ?? true,
    units: measurementSystem === 'us' ? 'ft' : 'm',
  };
}
