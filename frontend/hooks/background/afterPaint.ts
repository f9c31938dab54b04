import { AppState } from 'react-native';

const DELAY_MS = 150;

/** Runs upkeep once the change that called for it is on screen. Returns an effect's clean-up. */
export function afterPaint(upkeep: () => unknown): (() => void) | undefined {
  // Android holds every timer from the moment that the app is left.
  if (AppState.currentState === 'background') return void upkeep();
  const timer = setTimeout(upkeep, DELAY_MS);
  return () => clearTimeout(timer);
}
