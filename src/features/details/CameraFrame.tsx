import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import SideBySide from '@/components/ui/SideBySide';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Props = { picture: ReactNode; children: ReactNode };

/** A picture that fills the page, above a row of buttons. */
export default function CameraFrame({ picture, children }: Props): ReactNode {
  const { t } = useWording();
  const backgroundColor = usePalette().field;
  return (
    <Page
      scrolls={false}
      header={<TitleBar title={t('spot.photo')} exit="close" />}
      footer={<SideBySide>{children}</SideBySide>}
    >
      <View style={[styles.frame, { backgroundColor }]}>{picture}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
});
