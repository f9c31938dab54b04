import type { Submission } from '@foredue/core/records/submission';
import { markDone } from '@foredue/core/submissions/edits';
import { feelSuccess } from '@/services/device/haptics';
import { save } from '../records/thunks';
import type { AppThunk } from '../state';

export function toggleDone({ id, title, status }: Submission): AppThunk<Promise<boolean>> {
  const isNowDone = status === 'open';
  if (isNowDone) feelSuccess();
  return save(
    [markDone(id, isNowDone, Date.now())],
    `${isNowDone ? 'Done' : 'Reopened'}: ${title}`,
  );
}
