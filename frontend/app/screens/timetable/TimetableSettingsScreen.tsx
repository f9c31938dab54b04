import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { SchoolWeekFields } from '@/components/timetable/SchoolWeekFields';
import { useSchoolWeekForm } from '@/hooks/timetable/useSchoolWeekForm';

export default function TimetableSettingsScreen(): ReactNode {
  const editor = useSchoolWeekForm();
  return (
    <FormScreen title="Timetable settings" editor={editor}>
      <SchoolWeekFields {...editor} />
    </FormScreen>
  );
}
