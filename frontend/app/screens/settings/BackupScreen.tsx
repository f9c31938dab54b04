import type { ReactNode } from 'react';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { IconCard } from '@/components/ui/IconCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBackup } from '@/hooks/backup/useBackup';

export default function BackupScreen(): ReactNode {
  const { contents, save, pick, picked, refusal, dismiss } = useBackup();
  return (
    <Screen title="Backup">
      <IconCard icon="download-outline" title="Keep a copy" detail="All your work, in one file">
        <Text variant="small">{contents || 'There is nothing to save yet.'}</Text>
        <Button label="Save a backup" disabled={!contents} busy={save.isBusy} onPress={save.run} />
      </IconCard>
      <IconCard
        icon="folder-open-outline"
        title="Restore"
        detail="From a file that you saved before"
      >
        <Text variant="small">
          Restoring adds what is missing. It deletes nothing, and your newer edits stay.
        </Text>
        <Button kind="secondary" label="Choose a backup" busy={pick.isBusy} onPress={pick.run} />
        <Hint tone="danger">{refusal}</Hint>
      </IconCard>
      <Hint>
        Anyone who has the file can read it. Your sign-in and your links to Canvas, calendars and
        Google are not in it.
      </Hint>
      {picked && <RestoreSheet backup={picked} onClose={dismiss} />}
    </Screen>
  );
}
