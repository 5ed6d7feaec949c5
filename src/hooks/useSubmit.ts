import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Attempt } from '@/store/attempt';
import { useAppDispatch } from './useStore';

type Submission = { submit(attempt: Attempt): Promise<void>; isDone: boolean };

/** Closes the screen once an attempt has worked. A second tap meanwhile does nothing. */
export function useSubmit(): Submission {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSubmitting = useRef(false);
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function submit(attempt: Attempt): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    if (await dispatch(attempt)) setIsDone(true);
    else isSubmitting.current = false;
  }

  return { submit, isDone };
}
