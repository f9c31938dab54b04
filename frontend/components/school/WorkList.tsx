import type { ReactNode } from 'react';
import { subjectOfCourse } from '@foredue/core/imports/courses';
import { titleOf, type PlacedWork } from '@foredue/core/imports/submissionEdits';
import { joinFacts } from '@foredue/core/text/facts';
import { Dot } from '@/components/ui/Dot';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useSubjectColors } from '@/hooks/records/useSubjectColors';
import { formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';

const MAX_ROWS = 50;

const dueTime = ({ work }: PlacedWork): number => Date.parse(work.dueAt ?? '');

export function WorkList({ title, placed }: { title: string; placed: PlacedWork[] }): ReactNode {
  const today = useAppSelector(selectToday);
  const colorOf = useSubjectColors();
  if (placed.length === 0) return null;

  const soonest = [...placed].sort((a, b) => dueTime(a) - dueTime(b)).slice(0, MAX_ROWS);
  return (
    <Section title={title}>
      <RowGroup>
        {soonest.map(({ id, work, course }) => {
          const subject = course && subjectOfCourse(course);
          const detail = joinFacts(work.dueAt && formatWhen(work.dueAt, today), subject);
          return (
            <Row key={id} label={titleOf(work)} detail={detail}>
              <Dot color={colorOf(subject)} />
            </Row>
          );
        })}
        {placed.length > MAX_ROWS && (
          <Row tone="quiet" label={`and ${placed.length - MAX_ROWS} more`} />
        )}
      </RowGroup>
    </Section>
  );
}
