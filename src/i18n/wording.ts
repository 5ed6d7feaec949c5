import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import type { Locale } from '@/domain/locale';
import { en } from './en';
import { Format } from './Format';

export type Wording = { i18n: I18n; t: TFunction; format: Format };

export function createWording(locale: Locale): Wording {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Native text is never parsed as markup, so escaping would only garble what drivers type.
    interpolation: { escapeValue: false },
  });
  return { i18n, t: i18n.t, format: new Format(i18n.t, locale) };
}
