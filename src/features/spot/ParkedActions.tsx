import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import SideBySide from '@/components/ui/SideBySide';
import { useWording } from '@/hooks/useWording';
import EndParkingQuestion from './EndParkingQuestion';
import SaveNewButton from './SaveNewButton';
import UndoToast from './UndoToast';

export default function ParkedActions(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const [isEnding, setIsEnding] = useState(false);
  return (
    <>
      <UndoToast />
      <Button
        kind="filled"
        icon="navigate"
        label={t('spot.find')}
        onPress={() => navigation.navigate('Find')}
      />
      <SideBySide>
        <SaveNewButton />
        <Button label={t('spot.end')} onPress={() => setIsEnding(true)} />
      </SideBySide>
      {isEnding && <EndParkingQuestion onClose={() => setIsEnding(false)} />}
    </>
  );
}
