import { useMemo, useState } from 'react';
import { MAX_BACKUP_BYTES, type Backup } from '@foredue/core/backup/format';
import { readBackup, UnreadableBackup } from '@foredue/core/backup/readBackup';
import { describeHeld } from '@foredue/core/backup/wording';
import { writeBackup } from '@foredue/core/backup/writeBackup';
import { useTask, type Task } from '@/hooks/feedback/useTask';
import { deviceClock } from '@/services/device/clock';
import { ExplainedError } from '@/services/explainedError';
import { saveTextFile } from '@/services/files/deviceFiles';
import { pickTextFile } from '@/services/files/pickTextFile';
import { useAppSelector } from '@/store/hooks';

const JSON_TYPE = 'application/json';
// Android's file providers give JSON any of these types.
const PICKABLE_TYPES = [JSON_TYPE, 'text/plain', 'application/octet-stream'];

interface Backups {
  /** What a backup would hold. Empty when there is nothing. */
  contents: string;
  save: Task;
  pick: Task;
  picked?: Backup;
  /** Why the chosen file can't be restored. */
  refusal?: string;
  dismiss: () => void;
}

export function useBackup(): Backups {
  const records = useAppSelector((state) => state.records);
  const [choice, setChoice] = useState<Pick<Backups, 'picked' | 'refusal'>>({});
  return {
    ...choice,
    contents: useMemo(() => describeHeld(records), [records]),
    save: useTask(() => saveTextFile(writeBackup(records, deviceClock()), JSON_TYPE)),
    pick: useTask(async () => {
      setChoice({});
      try {
        const file = await pickTextFile({ types: PICKABLE_TYPES, maxBytes: MAX_BACKUP_BYTES });
        if (file) setChoice({ picked: readBackup(file.text) });
      } catch (error) {
        if (!(error instanceof UnreadableBackup || error instanceof ExplainedError)) throw error;
        setChoice({ refusal: `${error.message} Nothing was changed.` });
      }
    }),
    dismiss: () => setChoice({}),
  };
}
