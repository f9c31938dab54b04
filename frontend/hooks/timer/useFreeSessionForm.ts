import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';
import { focusSessionEntity } from '@foredue/core/records/focusSession';
import { nullIfBlank } from '@foredue/core/text/blank';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectStudyPreferences } from '@/store/records/selectors';
import { runFreeSession, type FreeSession } from '@/store/timer/thunks';

const resolver = yupResolver(
  object(focusSessionEntity.fields).pick(['submissionId', 'plannedMinutes', 'place']),
);

interface FreeSessionForm {
  form: UseFormReturn<FreeSession>;
  start: () => Promise<void>;
}

export function useFreeSessionForm(
  submissionId: string | null,
  onStarted: (id: string) => void,
): FreeSessionForm {
  const dispatch = useAppDispatch();
  const { place } = useAppSelector(selectStudyPreferences);
  const form = useForm<FreeSession>({
    resolver,
    defaultValues: { submissionId, plannedMinutes: 25, place },
  });
  const start = form.handleSubmit(async (session) => {
    const id = await dispatch(runFreeSession({ ...session, place: nullIfBlank(session.place) }));
    if (id) onStarted(id);
  });
  return { form, start };
}
