import type { ReactNode } from 'react';
import Page from '@/components/Page';
import Explainer from '@/components/ui/Explainer';
import RecoveryActions from '@/features/recovery/RecoveryActions';
import { useWording } from '@/hooks/useWording';
import type { LaunchFailure } from '@/store/shell/slice';

type Props = { failure: LaunchFailure };

export default function RecoveryScreen({ failure }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Page footer={<RecoveryActions />}>
      <Explainer
        icon="alert-circle-outline"
        title={t('recovery.cannotOpen')}
        detail={t(`recovery.${failure}`)}
      />
    </Page>
  );
}
