import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OnceFetched } from '@/components/account/OnceFetched';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Agenda } from '@/components/plan/Agenda';
import { MendOffer } from '@/components/plan/MendOffer';
import { WeekStrip } from '@/components/plan/WeekStrip';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

export default function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <TabScreen
      title="Plan"
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            name="Insights"
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            icon="stopwatch-outline"
            name="Free session"
            onPress={() => navigation.navigate('FreeSession')}
          />
          <IconButton
            icon="add"
            name="Plan session"
            onPress={() => navigation.navigate('PlanSession')}
          />
        </>
      }
    >
      <OnceFetched>
        <WeekStrip />
        <Button label="Plan my week" onPress={() => navigation.navigate('PlanPreview')} />
        <MendOffer />
        <Agenda />
      </OnceFetched>
    </TabScreen>
  );
}
