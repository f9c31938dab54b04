import { storedValue } from '@/services/device/storedValue';
import { showFailure } from '../feedback/thunks';
import type { AppThunk } from '../state';
import { settingsChanged, type DeviceSettings } from './slice';

const storedSettings = storedValue<DeviceSettings>('settings');

export function changeSettings(changes: Partial<DeviceSettings>): AppThunk {
  return async (dispatch, getState) => {
    dispatch(settingsChanged(changes));
    try {
      await storedSettings.write(getState().settings);
    } catch (error) {
      dispatch(showFailure(error, 'Your settings couldn’t be saved on this device.'));
    }
  };
}

export function restoreSettings(): AppThunk {
  // Written back, so that the first launch keeps its device id.
  return async (dispatch) => dispatch(changeSettings((await storedSettings.read()) ?? {}));
}
