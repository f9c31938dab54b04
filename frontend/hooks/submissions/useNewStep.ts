import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useForm, type Control } from 'react-hook-form';
import { object } from 'yup';
import { stepEntity } from '@foredue/core/records/step';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSave } from '../records/useSave';

const resolver = yupResolver(object({ title: stepEntity.fields.title.trim() }));

export function useNewStep(submissionId: string): {
  control: Control<{ title: string }>;
  add: () => Promise<void>;
} {
  const save = useSave();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { title: '' },
  });
  useLeaveGuard(formState.isDirty);

  const add = handleSubmit(async ({ title }) => {
    // Emptied before the write, so that the next step can be typed straight away.
    setValue('title', '', { shouldDirty: true });
    const isSaved = await save([
      { entity: 'step', id: randomUUID(), fields: { submissionId, title } },
    ]);
    if (!isSaved) setValue('title', title, { shouldDirty: true });
  });
  return { control, add };
}
