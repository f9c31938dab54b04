import { useNavigation } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { deviceZoneName } from '@/services/device/clock';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';

const zoneAtLaunch = deviceZoneName();

/** Hermes keeps the time zone that it started in. So a phone that has travelled restarts the app, once no form is open. */
export function useZoneUpkeep(): void {
  const navigation = useNavigation();
  const clock = useAppSelector(selectClock);

  useEffect(() => {
    const hasTravelled = Platform.OS !== 'web' && deviceZoneName() !== zoneAtLaunch;
    if (hasTravelled && navigation.getState()?.index === 0) void reloadAppAsync('New time zone');
  }, [navigation, clock]);
}
