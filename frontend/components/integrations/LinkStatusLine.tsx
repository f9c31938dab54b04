import type { ReactNode } from 'react';
import type { LinkStatus } from '@foredue/core/records/linkStatus';
import { joinFacts } from '@foredue/core/text/facts';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';

interface Props {
  status: LinkStatus | undefined;
  /** What is under way, such as "Syncing…". */
  busy?: string | false | null;
}

export function LinkStatusLine({ status, busy }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const { lastSyncAt, lastResult, lastError } = status ?? {};
  const lastSync = lastSyncAt && `Last sync: ${formatWhen(lastSyncAt, today)}`;
  const line = busy || joinFacts(lastSync, lastResult);
  return (
    <>
      {line !== '' && (
        <Text variant="small" tone="quiet" aria-live="polite">
          {line}
        </Text>
      )}
      <Hint tone="danger">{!busy && lastError}</Hint>
    </>
  );
}
