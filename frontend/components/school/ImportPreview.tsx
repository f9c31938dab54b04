import type { ReactNode } from 'react';
import { IMPORT_WINDOW_DAYS } from '@foredue/core/imports/planImport';
import { describeUnreadable } from '@foredue/core/imports/result';
import { plural } from '@foredue/core/text/plural';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Preview } from '@/hooks/school/useCalendarImport';
import { WorkList } from './WorkList';

export function ImportPreview({ fileName, reading, plan }: Preview): ReactNode {
  const found = reading.work.length;
  const leftOut = found - plan.added.length - plan.updated.length;
  const whyLeftOut = `${plural(leftOut, 'deadline is', 'deadlines are')} already imported, past, more than ${IMPORT_WINDOW_DAYS} days away, or in a course you switched off.`;
  return (
    <>
      <RowGroup>
        <Row icon="document-text-outline" label={fileName} detail={plural(found, 'deadline')} />
      </RowGroup>
      <Hint tone="warning">{describeUnreadable(reading)}</Hint>
      <WorkList title={`${plan.added.length} to add`} placed={plan.added} />
      <WorkList title={`${plan.updated.length} to update`} placed={plan.updated} />
      {leftOut === found ? (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing new to import"
          detail={found > 0 ? whyLeftOut : 'Lessons, holidays and repeating events are left out.'}
        />
      ) : (
        <Hint>{leftOut > 0 && whyLeftOut}</Hint>
      )}
    </>
  );
}
