import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/FormText';
import { PaceFields } from '@/components/plan/PaceFields';
import { StudyHoursFields } from '@/components/plan/StudyHoursFields';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePreferencesForm } from '@/hooks/plan/usePreferencesForm';

export default function StudyPreferencesScreen(): ReactNode {
  const { form, submit, isSaving } = usePreferencesForm();
  return (
    <Screen
      title="Study preferences"
      footer={<Button label="Save" busy={isSaving} onPress={submit} />}
    >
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
    </Screen>
  );
}
