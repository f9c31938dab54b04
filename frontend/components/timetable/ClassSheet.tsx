import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ClassSlot } from '@foredue/core/records/classSlot';
import type { Submission } from '@foredue/core/records/submission';
import { joinFacts } from '@foredue/core/text/facts';
import { timesOf } from '@foredue/core/timetable/periods';
import { formatWallTime } from '@/services/device/dateFormats';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { cellName } from './wording';

interface Props {
  slot: ClassSlot;
  due: Submission[];
  onClose: () => void;
}

export function ClassSheet({ slot, due, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { start, end } = timesOf(useAppSelector(selectTimetable).config, slot);
  const leaveFor = (open: () => void) => (): void => {
    onClose();
    open();
  };

  return (
    <Sheet title={slot.subject} onClose={onClose}>
      <View className="-mt-2 mb-1">
        <Text variant="small" tone="quiet">
          {joinFacts(cellName(slot), `${formatWallTime(start)} – ${formatWallTime(end)}`)}
        </Text>
        <Text variant="small" tone="quiet">
          {joinFacts(slot.week && `Week ${slot.week}`, slot.room, slot.teacherLabel)}
        </Text>
      </View>
      {due.map(({ id, title }) => (
        <View key={id} className="rounded-2xl border border-line">
          <LinkRow
            icon="document-text-outline"
            label={title}
            detail="Due that day"
            onPress={leaveFor(() => navigation.navigate('Submission', { id }))}
          />
        </View>
      ))}
      <Button
        label="Add submission for this class"
        onPress={leaveFor(() => navigation.navigate('NewSubmission', { classId: slot.id }))}
      />
      <Button
        kind="secondary"
        label="Edit class"
        onPress={leaveFor(() => navigation.navigate('EditClass', { id: slot.id }))}
      />
    </Sheet>
  );
}
