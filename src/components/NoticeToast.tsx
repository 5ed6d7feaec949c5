import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { noticeChanged } from '@/store/shell/slice';
import Toast from './ui/Toast';

const SHOWN_FOR_MS = 15_000;

/** Every page has one, since nothing at the app's root can show above a modal screen on iOS. */
export default function NoticeToast(): ReactNode {
  const { t } = useWording();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const notice = useAppSelector((state) => (isFocused ? state.shell.notice : null));

  useEffect(() => {
    if (notice) return clock.after(SHOWN_FOR_MS, () => dispatch(noticeChanged(null)));
  }, [clock, dispatch, notice]);

  if (!notice) return null;
  return (
    <Toast
      icon="alert-circle-outline"
      message={t(`notice.${notice}`)}
      action={{ label: t('common.dismiss'), onPress: () => dispatch(noticeChanged(null)) }}
    />
  );
}
