import type { ReactNode } from 'react';
import { LinkStatusLine } from '@/components/integrations/LinkStatusLine';
import { Button } from '@/components/ui/Button';
import { CardActions, IconCard } from '@/components/ui/IconCard';
import { useGoogleTasks } from '@/hooks/googleTasks/useGoogleTasks';
import { PushChoices } from './PushChoices';

export function GoogleTasksCard(): ReactNode {
  const { link, connect, choose, disconnect } = useGoogleTasks();
  const isConnected = link !== undefined && !link.needsConsent;
  const isFirstPush = link?.pushEnabled && !link.lastResult && !link.lastError;
  return (
    <IconCard
      icon="logo-google"
      title="Google Tasks"
      detail="See your submissions in Google Calendar"
    >
      {isConnected && <PushChoices link={link} choose={choose} />}
      <LinkStatusLine status={link} busy={choose.isBusy ? 'Saving…' : isFirstPush && 'Sending…'} />
      <CardActions>
        {!isConnected && (
          <Button
            compact
            kind="secondary"
            label={link ? 'Connect again' : 'Connect Google Tasks'}
            busy={connect.isBusy}
            onPress={connect.run}
          />
        )}
        {link && (
          <Button
            compact
            kind="danger"
            label="Disconnect"
            name="Disconnect Google Tasks"
            onPress={disconnect.run}
          />
        )}
      </CardActions>
    </IconCard>
  );
}
