import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { preloadDeferred } from '@/components/navigation/deferred';
import { selectOwner } from '@/store/account/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { launch } from '@/store/launch';
import { FONT_FILES } from '@/theme/fontFiles';

/** Long enough for the first screen to be painted. */
const FIRST_SCREEN_MS = 300;

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the student's open work are loaded. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasLaunched, setHasLaunched] = useState(false);
  const hasOpenWork = useAppSelector(selectOwner) !== null;
  const isReady = (hasLaunched || hasOpenWork) && (hasFonts || fontError !== null);

  useEffect(() => {
    dispatch(launch()).then(
      () => setHasLaunched(true),
      (error: unknown) => {
        hideSplash();
        showBoundary(error);
      },
    );
  }, [dispatch, showBoundary]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplash();
    const timer = setTimeout(() => void preloadDeferred(), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return isReady && children;
}
