import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Backup } from '@foredue/core/backup/format';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useRestore } from '@/hooks/backup/useRestore';
import { formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';

interface Props {
  backup: Backup;
  onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const { added, updated, revived, revives, setRevives, restore } = useRestore(backup, onClose);
  const hasNews = Boolean(added || updated);
  return (
    <Sheet title="Restore this backup?" onClose={onClose}>
      <Text variant="small" tone="quiet">
        Saved: {formatWhen(backup.savedAt, today)}
      </Text>
      <View className="-mx-4">
        {!!added && <Row icon="add-circle-outline" label="To add" detail={added} />}
        {!!updated && <Row icon="sync-outline" label="To update" detail={updated} />}
        {!!revived && (
          <SwitchRow
            icon="trash-outline"
            label="Bring back what you deleted since"
            detail={revived}
            value={revives}
            onChange={setRevives}
          />
        )}
        {!hasNews && !revived && (
          <Row
            icon="checkmark-circle-outline"
            label="Nothing to restore"
            detail="You already have everything in it, or a newer version."
          />
        )}
      </View>
      <Button
        label="Restore"
        disabled={!hasNews && !revives}
        busy={restore.isBusy}
        onPress={restore.run}
      />
    </Sheet>
  );
}
