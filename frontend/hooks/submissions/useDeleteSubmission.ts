import { useNavigation } from '@react-navigation/native';
import type { Submission } from '@foredue/core/records/submission';
import { deleteFromHere } from '@foredue/core/repeats/editRepeat';
import { deletion, type Edit } from '@foredue/core/sync/edit';
import { useConfirm } from '../feedback/useAsk';
import { useSave } from '../records/useSave';
import { useRepeatScope } from './useRepeatScope';

export function useDeleteSubmission(): (submission: Submission) => Promise<void> {
  const navigation = useNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const askScope = useRepeatScope();

  async function confirmedEdits(submission: Submission): Promise<Edit[] | undefined> {
    const alone = [deletion('submission', submission.id)];
    if (submission.repeatId === null) {
      const question = {
        title: 'Delete this submission?',
        message: submission.title,
        action: 'Delete',
      };
      return (await confirm(question)) ? alone : undefined;
    }
    const scope = await askScope({ title: 'Delete which ones?', isDestructive: true });
    return scope && (scope === 'one' ? alone : deleteFromHere(submission));
  }

  return async (submission) => {
    const edits = await confirmedEdits(submission);
    if (!edits) return;
    navigation.goBack();
    await save(edits, `Deleted: ${submission.title}`);
  };
}
