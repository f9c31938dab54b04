import type { ReactNode } from 'react';
import { ImportPreview } from '@/components/school/ImportPreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { useCalendarImport } from '@/hooks/school/useCalendarImport';

export default function CalendarImportScreen(): ReactNode {
  const { preview, problem, choose, confirm } = useCalendarImport();
  const footer = (
    <>
      <Hint tone="danger">{problem}</Hint>
      {confirm && <Button label="Import" busy={confirm.isBusy} onPress={confirm.run} />}
      <Button
        kind={confirm ? 'plain' : 'primary'}
        label={preview ? 'Choose another file' : 'Choose file'}
        busy={choose.isBusy}
        onPress={choose.run}
      />
    </>
  );
  return (
    <Screen title="Import calendar file" footer={footer}>
      {preview ? (
        <ImportPreview {...preview} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="Bring in your deadlines"
          detail="Export your calendar from Canvas, Moodle, Brightspace or Blackboard as an .ics file. You’ll see what it holds before anything is added."
        />
      )}
    </Screen>
  );
}
