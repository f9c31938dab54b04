import type { ReactNode } from 'react';
import { byDay } from '@foredue/core/planner/agenda';
import type { ProposedSession } from '@foredue/core/planner/planChanges';
import { deviceZone } from '@/services/device/clock';
import { formatDay } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Section } from '../ui/Section';

interface Props<Session> {
  sessions: readonly Session[];
  renderRow: (session: Session, at: number) => ReactNode;
}

export function SessionsByDay<Session extends ProposedSession>({
  sessions,
  renderRow,
}: Props<Session>): ReactNode {
  const today = useAppSelector(selectToday);
  return [...byDay(sessions, deviceZone)].map(([date, ofDay]) => (
    <Section key={date} title={formatDay(date, today)}>
      {ofDay.map(renderRow)}
    </Section>
  ));
}
