import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PACE_SETTINGS, STUDY_PREFERENCES_ID } from '@foredue/core/records/studyPreferences';
import { formatMinutes } from '@foredue/core/text/duration';
import { useSave } from '@/hooks/records/useSave';
import { useAppSelector } from '@/store/hooks';
import { selectStudyPreferences } from '@/store/records/selectors';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { StepperRow } from '../ui/StepperRow';
import { Text } from '../ui/Text';

export function GoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const save = useSave();
  const preferences = useAppSelector(selectStudyPreferences);
  const [minutes, setMinutes] = useState(preferences.weeklyGoalMinutes);

  async function saveGoal(): Promise<void> {
    const fields = { weeklyGoalMinutes: minutes };
    if (await save([{ entity: 'studyPreferences', id: STUDY_PREFERENCES_ID, fields }])) onClose();
  }

  return (
    <Sheet title="Weekly goal" onClose={onClose}>
      <View className="-mx-4">
        <StepperRow
          {...PACE_SETTINGS.weeklyGoalMinutes}
          label="Each week"
          value={minutes}
          onChange={setMinutes}
          // Short, so that the buttons hardly move under a tapping thumb.
          format={(value) => `${Number((value / 60).toFixed(1))} h`}
        />
      </View>
      <Text variant="small" tone="quiet">
        That’s about {formatMinutes(Math.round(minutes / 7))} a day.
      </Text>
      <Button label="Save" onPress={saveGoal} />
    </Sheet>
  );
}
