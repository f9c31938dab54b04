import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDateRange } from '@/services/device/dateFormats';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { LinkRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function HolidayList(): ReactNode {
  const navigation = useNavigation();
  const holidays = [...useAppSelector(selectTimetable).holidays].sort(
    (a, b) => Date.parse(a.startsOn) - Date.parse(b.startsOn),
  );
  return (
    <Section title="Holidays">
      <RowGroup>
        {holidays.map(({ id, name, startsOn, endsOn }) => (
          <LinkRow
            key={id}
            icon="sunny-outline"
            label={name}
            detail={formatDateRange(startsOn, endsOn)}
            onPress={() => navigation.navigate('EditHoliday', { id })}
          />
        ))}
        <LinkRow
          icon="add"
          label="Add a holiday"
          onPress={() => navigation.navigate('EditHoliday')}
        />
      </RowGroup>
    </Section>
  );
}
