import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTask } from '@/hooks/feedback/useTask';
import { useAppDispatch, useServices } from '@/store/hooks';
import { allowExactAlarms } from '@/store/reminders/thunks';
import { Hint } from '../ui/Hint';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** What it takes, on this kind of device, for reminders to arrive on time. */
export function DeliveryNotes(): ReactNode {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const exactAlarms = useTask(() => dispatch(allowExactAlarms()));

  if (!notifier) return <Hint tone="warning">This browser can’t show notifications.</Hint>;
  if (Platform.OS === 'web')
    return <Hint>In a browser, reminders arrive only while Foredue is open in a tab.</Hint>;
  if (!notifier.openExactAlarmSettings) return null;
  return (
    <RowGroup>
      <LinkRow
        icon="alarm-outline"
        label="Allow alarms"
        detail="Without them, Android can deliver reminders late"
        onPress={exactAlarms.run}
      />
    </RowGroup>
  );
}
