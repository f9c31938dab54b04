import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usualDueDates } from '@foredue/core/submissions/dueChoices';
import type { MoveOverdue } from '@/hooks/submissions/useMoveOverdue';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { PickerField } from '../forms/PickerField';
import { Checkbox } from '../ui/Checkbox';
import { ChipChoice } from '../ui/ChipChoice';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { DueBadge } from './DueBadge';

export function OverdueChoices({
  overdue,
  leftOut,
  toggle,
  date,
  setDate,
  dateProblem,
}: MoveOverdue): ReactNode {
  const today = useAppSelector(selectToday);
  const dates = usualDueDates(today).map(({ label, dueDate }) => ({ label, value: dueDate }));
  return (
    <FlashList
      data={overdue}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-4 pt-2">
          <PickerField
            mode="date"
            label="New due date"
            value={date}
            onChange={setDate}
            error={dateProblem}
          />
          <ChipChoice name="Usual dates" options={dates} value={date} onChange={setDate} />
        </View>
      }
      ListEmptyComponent={<EmptyState icon="sunny-outline" title="Nothing is overdue" />}
      renderItem={({ item }) => (
        <Checkbox
          name={item.title}
          checked={!leftOut.includes(item.id)}
          onPress={() => toggle(item.id)}
          className="mx-5 mb-2.5 rounded-2xl bg-card p-4"
        >
          <View className="flex-1 flex-row flex-wrap items-center gap-2">
            <Text className="max-w-full grow basis-28">{item.title}</Text>
            <DueBadge submission={item} />
          </View>
        </Checkbox>
      )}
    />
  );
}
