import { changedFields } from '@foredue/core/records/changedFields';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { startNewTerm, termSchema, type Term } from '@foredue/core/timetable/term';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { useConfirm } from '../feedback/useAsk';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useSave } from '../records/useSave';

const NEW_TERM = {
  title: 'Start a new term?',
  message: 'This clears the timetable and the term dates. Your submissions stay, in their colours.',
  action: 'Clear the timetable',
};

export function useTermForm(): EditForm<Term> & { newTerm: () => Promise<void> } {
  const save = useSave();
  const confirm = useConfirm();
  const timetable = useAppSelector(selectTimetable);
  const { termStartsOn, termEndsOn, weekAStartsOn, holidaysPauseRotation } = timetable.config;
  const stored = { termStartsOn, termEndsOn, weekAStartsOn, holidaysPauseRotation };

  const editor = useEditForm({
    schema: termSchema,
    initial: stored,
    followsInitial: true,
    onSave: (saved) =>
      save([
        {
          entity: 'timetableConfig',
          id: TIMETABLE_CONFIG_ID,
          fields: changedFields(stored, saved),
        },
      ]),
  });
  const newTerm = async (): Promise<void> => {
    if (await confirm(NEW_TERM))
      await save(startNewTerm(timetable), 'Timetable cleared for the new term');
  };
  return { ...editor, newTerm };
}
