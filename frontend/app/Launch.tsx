import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAppDispatch } from '@/store/hooks';
import { launch } from '@/store/launch';
import { FONT_FILES } from '@/theme/fontFiles';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the student's records are loaded. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasRecords, setHasRecords] = useState(false);
  const isReady = hasRecords && (hasFonts || fontError !== null);

  useEffect(() => {
    dispatch(launch()).then(
      () => setHasRecords(true),
      (error: unknown) => {
        hideSplash();
        showBoundary(error);
      },
    );
  }, [dispatch, showBoundary]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return isReady && children;
}
