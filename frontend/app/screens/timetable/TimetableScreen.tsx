import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OnceFetched } from '@/components/account/OnceFetched';
import { TabScreen } from '@/components/navigation/TabScreen';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { WeekNotes } from '@/components/timetable/WeekNotes';
import { formatDaySpan } from '@/components/timetable/wording';
import { IconButton } from '@/components/ui/IconButton';
import { useTimetableWeek } from '@/hooks/timetable/useTimetableWeek';

export default function TimetableScreen(): ReactNode {
  const navigation = useNavigation();
  const shown = useTimetableWeek();
  return (
    <TabScreen
      fullWidth
      scrolls={false}
      title="Timetable"
      subtitle={formatDaySpan(shown.days)}
      actions={
        <IconButton
          icon="options-outline"
          name="Timetable settings"
          onPress={() => navigation.navigate('TimetableSettings')}
        />
      }
    >
      <OnceFetched>
        <WeekNotes {...shown} />
        <WeekGrid days={shown.days} week={shown.week} />
      </OnceFetched>
    </TabScreen>
  );
}
