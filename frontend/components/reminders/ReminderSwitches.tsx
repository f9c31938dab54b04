import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ReminderSettings } from '@foredue/core/reminders/reminder';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeSettings } from '@/store/settings/thunks';
import { MinuteChips } from '../forms/MinuteChips';
import { PickerField } from '../forms/PickerField';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const LEAD_MINUTES = [30, 60, 120, 240];

export function ReminderSwitches(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings.reminders);
  const [typedTime, setTypedTime] = useState<string | null>(settings.eveningTime);
  const change = (changes: Partial<ReminderSettings>): void =>
    void dispatch(changeSettings({ reminders: { ...settings, ...changes } }));
  const changeTime = (eveningTime: string | null): void => {
    setTypedTime(eveningTime);
    if (eveningTime) change({ eveningTime });
  };

  return (
    <>
      <Section title="Deadlines">
        <RowGroup>
          <View>
            <SwitchRow
              label="The evening before"
              value={settings.eveningBefore}
              onChange={(eveningBefore) => change({ eveningBefore })}
            />
            {settings.eveningBefore && (
              <View className="px-4 pb-4">
                <PickerField
                  hideLabel
                  mode="time"
                  label="Time of the evening reminder"
                  value={typedTime}
                  onChange={changeTime}
                  error={typedTime ? undefined : 'Give a time'}
                />
              </View>
            )}
          </View>
          <View>
            <SwitchRow
              label="Before a timed deadline"
              value={settings.beforeDeadline}
              onChange={(beforeDeadline) => change({ beforeDeadline })}
            />
            {settings.beforeDeadline && (
              <View className="px-4 pb-4">
                <MinuteChips
                  name="How long before"
                  usual={LEAD_MINUTES}
                  value={settings.leadMinutes}
                  onChange={(leadMinutes) => change({ leadMinutes })}
                />
              </View>
            )}
          </View>
        </RowGroup>
      </Section>
      <Section title="Focus">
        <RowGroup>
          <SwitchRow
            label="When a planned session starts"
            value={settings.sessionStart}
            onChange={(sessionStart) => change({ sessionStart })}
          />
          <SwitchRow
            label="When the timer ends"
            value={settings.timerEnd}
            onChange={(timerEnd) => change({ timerEnd })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
