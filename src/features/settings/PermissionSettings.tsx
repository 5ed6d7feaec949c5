import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ACCESS_ICONS } from '@/components/accessIcons';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Tag from '@/components/ui/Tag';
import type { Tone } from '@/components/ui/tones';
import Touchable from '@/components/ui/Touchable';
import { PROMPTED_KINDS, type AccessKind, type LocationAccess } from '@/domain/access';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { seekAccess } from '@/store/device/access';

const KINDS: AccessKind[] =
  Platform.OS === 'android' ? [...PROMPTED_KINDS, 'exactAlarms'] : PROMPTED_KINDS;

const STATUS_TONES: Record<LocationAccess, Tone> = {
  granted: 'good',
  unasked: 'neutral',
  denied: 'caution',
  blocked: 'caution',
  approximate: 'caution',
  off: 'caution',
};

export default function PermissionSettings(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.device.access);
  return (
    <Section title={t('settings.permissions')}>
      <Panel>
        {KINDS.map((kind) => {
          const title = t(`settings.access.${kind}`);
          const status = t(`settings.status.${access[kind]}`);
          return (
            <Touchable
              key={kind}
              label={`${title}, ${status}`}
              onPress={() => dispatch(seekAccess(kind))}
            >
              <Row icon={ACCESS_ICONS[kind]} title={title}>
                <Tag label={status} tone={STATUS_TONES[access[kind]]} />
              </Row>
            </Touchable>
          );
        })}
      </Panel>
    </Section>
  );
}
