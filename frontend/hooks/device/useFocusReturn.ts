import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** In a browser, puts the keyboard back where it was when a screen returns. Gives the screen's `onFocus`. */
export function useFocusReturn(isOnTop: boolean): (event: { target: unknown }) => void {
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const control = lastFocused.current;
    if (isOnTop && control && document.activeElement === document.body)
      control.focus({ preventScroll: true });
  }, [isOnTop]);

  return ({ target }) => {
    const control = target as HTMLElement;
    // A text field would bring up a touch screen's keyboard.
    lastFocused.current =
      Platform.OS === 'web' && control.matches(':focus-visible:not(input, textarea)')
        ? control
        : null;
  };
}
