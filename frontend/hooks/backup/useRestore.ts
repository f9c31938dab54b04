import { useMemo, useState } from 'react';
import type { Backup } from '@foredue/core/backup/format';
import { planRestore } from '@foredue/core/backup/restore';
import { describeEdits } from '@foredue/core/backup/wording';
import { useTask, type Task } from '@/hooks/feedback/useTask';
import { useSave } from '@/hooks/records/useSave';
import { confirmationShown } from '@/store/feedback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Each description is empty when there is nothing of its kind. */
interface RestorePreview {
  added: string;
  updated: string;
  revived: string;
  revives: boolean;
  setRevives: (revives: boolean) => void;
  restore: Task;
}

export function useRestore(backup: Backup, onRestored: () => void): RestorePreview {
  const dispatch = useAppDispatch();
  const save = useSave();
  const records = useAppSelector((state) => state.records);
  const [openedAt] = useState(Date.now);
  const [revives, setRevives] = useState(false);
  const { added, updated, revived } = useMemo(
    () => planRestore(backup, records, openedAt),
    [backup, records, openedAt],
  );
  return {
    added: describeEdits(added),
    updated: describeEdits(updated),
    revived: describeEdits(revived),
    revives,
    setRevives,
    restore: useTask(async () => {
      const edits = [...added, ...updated, ...(revives ? revived : [])];
      // Without Undo, which would delete these records from any account that has them already.
      if (!(await save(edits))) return;
      dispatch(confirmationShown({ message: 'Backup restored' }));
      onRestored();
    }),
  };
}
