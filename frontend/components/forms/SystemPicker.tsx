import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateAt, timeOf, todayOf, wallTimeAt } from '@foredue/core/time/zone';
import { deviceClock, deviceZone } from '@/services/device/clock';
import { formatDate, formatWallTime, uses24HourClock } from '@/services/device/dateFormats';
import { useTheme } from '@/theme/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PickerProps } from './pickerProps';

const MODES = {
  date: {
    icon: 'calendar-outline',
    display: 'inline',
    format: formatDate,
    read: dateAt,
    start: (value: string | null) => timeOf(value ?? todayOf(deviceClock()), '12:00', deviceZone),
  },
  time: {
    icon: 'time-outline',
    display: 'spinner',
    format: formatWallTime,
    read: wallTimeAt,
    start: (value: string | null) => timeOf(todayOf(deviceClock()), value ?? '09:00', deviceZone),
  },
} as const;

/** Android's picker is a dialog of its own. iOS's is a view, so it gets a sheet. */
export function SystemPicker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const theme = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, display, format, read, start } = MODES[mode];
  const shown = value === null ? `Pick a ${mode}` : format(value);

  const pick = (picked: Date): void => {
    setDraft(null);
    onChange(read(picked.getTime(), deviceZone));
  };
  const open = (): void => {
    Keyboard.dismiss();
    const initial = new Date(start(value));
    if (Platform.OS === 'ios') return setDraft(initial);
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      is24Hour: uses24HourClock,
      onValueChange: (_, picked) => pick(picked),
    });
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className="min-h-11 flex-1 flex-row items-center gap-2"
      >
        <Icon name={icon} size={18} tone="accent" />
        <Text tone={value === null ? 'quiet' : 'ink'} className="flex-1">
          {shown}
        </Text>
      </Touchable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={display}
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
            themeVariant={theme.mode}
            accentColor={theme.colors.accent}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={() => pick(draft)} />
        </Sheet>
      )}
    </>
  );
}
