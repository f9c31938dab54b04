import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { displacedClasses } from '@foredue/core/timetable/grid';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { Hint } from '../ui/Hint';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { cellName } from './wording';

export function DisplacedClasses(): ReactNode {
  const navigation = useNavigation();
  const displaced = displacedClasses(useAppSelector(selectTimetable));
  if (displaced.length === 0) return null;
  return (
    <View className="max-w-column px-5 pb-5">
      <Section title="Classes without a place">
        <Hint>Another device put a different class in the same cell. Move or delete these.</Hint>
        <RowGroup>
          {displaced.map((slot) => (
            <LinkRow
              key={slot.id}
              label={slot.subject}
              detail={cellName(slot)}
              onPress={() => navigation.navigate('EditClass', { id: slot.id })}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}
