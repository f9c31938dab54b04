import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormText } from '@/components/forms/FormText';
import { PaceFields } from '@/components/plan/PaceFields';
import { StudyHoursFields } from '@/components/plan/StudyHoursFields';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { usePreferencesForm } from '@/hooks/plan/usePreferencesForm';

export default function StudyPreferencesScreen(): ReactNode {
  const editor = usePreferencesForm();
  const { form } = editor;
  return (
    <FormScreen title="Study preferences" editor={editor}>
      <PaceFields control={form.control} />
      <FormText
        control={form.control}
        name="place"
        label="Usual place"
        placeholder="Library, kitchen table…"
      />
      <Section title="Study hours">
        <Hint>Foredue plans only within these hours, and around your classes.</Hint>
        <StudyHoursFields form={form} />
      </Section>
    </FormScreen>
  );
}
