import type { ReactNode } from 'react';
import { TabScreen } from '@/components/navigation/TabScreen';
import { StartByLabels } from '@/components/plan/StartByLabel';
import { HomeControls } from '@/components/submissions/HomeControls';
import { SubmissionList } from '@/components/submissions/SubmissionList';
import { IconButton } from '@/components/ui/IconButton';
import { useHomeList } from '@/hooks/submissions/useHomeList';
import { formatLongDate } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';

export default function HomeScreen(): ReactNode {
  const list = useHomeList();
  const today = useAppSelector(selectToday);
  const searchButton = list.search ? (
    <IconButton icon="close" name="Close search" onPress={() => list.setSearch(null)} />
  ) : (
    <IconButton
      icon="search"
      name="Search and filter"
      onPress={() => list.setSearch({ query: '', subject: null })}
    />
  );
  return (
    <TabScreen title="Home" subtitle={formatLongDate(today)} actions={searchButton} scrolls={false}>
      <HomeControls {...list} />
      <StartByLabels>
        <SubmissionList {...list} />
      </StartByLabels>
    </TabScreen>
  );
}
