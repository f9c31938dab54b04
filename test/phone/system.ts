import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

function setAppState(state) {
  return act(async () => {
    AppState.currentState = state;
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener(state);
    }
  });
}

/** Suspends the app: the clock moves on, and none of its timers fire. */
export async function leaveAppFor(ms) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  await setAppState('active');
}
