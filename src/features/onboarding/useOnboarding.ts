import { useState } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useAppDispatch } from '@/hooks/useStore';
import { finishOnboarding } from '@/store/settings/change';

export type CardName = 'required' | 'optional';

export function useOnboarding(): { card: CardName; isPrompting: boolean; goOn(): void } {
  const dispatch = useAppDispatch();
  const [card, setCard] = useState<CardName>('required');
  const [isPrompting, setIsPrompting] = useState(false);
  useBackButton(card === 'optional' ? () => setCard('required') : null);

  async function goOn(): Promise<void> {
    if (card === 'required') return setCard('optional');
    setIsPrompting(true);
    await dispatch(finishOnboarding());
    setIsPrompting(false);
  }

  return { card, isPrompting, goOn };
}
