import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarFeed } from '@foredue/core/records/calendarFeed';
import { LinkStatusLine } from '@/components/integrations/LinkStatusLine';
import { Button } from '@/components/ui/Button';
import { CardActions } from '@/components/ui/IconCard';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/hooks/api/useApi';
import { useConfirm } from '@/hooks/feedback/useAsk';
import { useLinkWork } from '@/hooks/school/useLinkWork';
import { useAppDispatch } from '@/store/hooks';
import { visitSchool } from '@/store/school/visitSchool';
import { OutcomeHint } from './OutcomeHint';

export function FeedRow({ feed }: { feed: CalendarFeed }): ReactNode {
  const dispatch = useAppDispatch();
  const api = useApi();
  const confirm = useConfirm();
  const { run, running, outcome } = useLinkWork<'read' | 'remove'>();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this calendar?',
      message: `New work from ${feed.host} will stop arriving. What you already have stays.`,
      action: 'Remove',
    });
    if (isSure) await run('remove', () => api({ method: 'DELETE', url: `/feeds/${feed.id}` }));
  }

  return (
    <View className="gap-2 border-b border-line pb-4">
      <Text variant="label">{feed.host}</Text>
      <LinkStatusLine status={feed} busy={running === 'read' && 'Reading the calendar…'} />
      <OutcomeHint outcome={outcome} status={feed} />
      <CardActions>
        <Button
          compact
          kind="secondary"
          label="Sync now"
          name={`Sync now: ${feed.host}`}
          busy={running === 'read'}
          onPress={() => run('read', () => dispatch(visitSchool(`/feeds/${feed.id}/sync`)))}
        />
        <Button
          compact
          kind="danger"
          label="Remove"
          name={`Remove ${feed.host}`}
          busy={running === 'remove'}
          onPress={remove}
        />
      </CardActions>
    </View>
  );
}
