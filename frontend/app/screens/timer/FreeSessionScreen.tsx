import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { FreeSessionFields } from '@/components/timer/FreeSessionFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useFreeSessionForm } from '@/hooks/timer/useFreeSessionForm';

export default function FreeSessionScreen({
  route,
  navigation,
}: ScreenProps<'FreeSession'>): ReactNode {
  const { form, start } = useFreeSessionForm(route.params?.submissionId ?? null, (id) =>
    navigation.replace('Timer', { id }),
  );
  return (
    <Screen
      title="Focus now"
      footer={
        <Button icon="play" label="Start" disabled={form.formState.isSubmitting} onPress={start} />
      }
    >
      <FreeSessionFields control={form.control} />
    </Screen>
  );
}
