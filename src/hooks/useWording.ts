import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Units } from '@/domain/settings';
import type { Format } from '@/i18n/Format';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export type Words = { t: TFunction; format: Format; units: Units };

export function useWording(): Words {
  const { t } = useTranslation();
  const { format } = useServices().wording;
  const units = useAppSelector((state) => state.settings.units);
  return { t, format, units };
}
