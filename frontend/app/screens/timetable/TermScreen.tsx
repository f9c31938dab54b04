import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { HolidayList } from '@/components/timetable/HolidayList';
import { TermFields } from '@/components/timetable/TermFields';
import { Button } from '@/components/ui/Button';
import { useTermForm } from '@/hooks/timetable/useTermForm';

export default function TermScreen(): ReactNode {
  const { newTerm, ...editor } = useTermForm();
  return (
    <FormScreen title="Term and holidays" editor={editor}>
      <TermFields {...editor} />
      <HolidayList />
      <Button kind="danger" label="Start a new term" onPress={newTerm} />
    </FormScreen>
  );
}
