import { useState } from 'react';
import { BAY_LIMIT, NOTE_LIMIT, type Spot } from '@/domain/spot';
import { countCharacters } from '@/domain/typing/text';
import { useSubmit } from '@/hooks/useSubmit';
import { saveDetails } from '@/store/parking/details';

export type DetailsDraft = {
  bay: string;
  note: string;
  fits: boolean;
  isUnsaved: boolean;
  setBay(text: string): void;
  setNote(text: string): void;
  save(): void;
};

export function useDetailsDraft(spot: Spot): DetailsDraft {
  const { submit, isDone } = useSubmit();
  const [bay, setBay] = useState(spot.bay ?? '');
  const [note, setNote] = useState(spot.note ?? '');
  return {
    bay,
    note,
    fits: countCharacters(bay) <= BAY_LIMIT && countCharacters(note) <= NOTE_LIMIT,
    isUnsaved: !isDone && (bay !== (spot.bay ?? '') || note !== (spot.note ?? '')),
    setBay,
    setNote,
    save: () => submit(saveDetails(spot.id, { note, bay })),
  };
}
