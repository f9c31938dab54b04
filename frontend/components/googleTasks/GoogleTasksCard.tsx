import type { ReactNode } from 'react';
import { LinkActions, LinkCard } from '@/components/integrations/LinkCard';
import { LinkStatusLine } from '@/components/integrations/LinkStatusLine';
import { Button } from '@/components/ui/Button';
import { useGoogleTasks } from '@/hooks/googleTasks/useGoogleTasks';
import { PushChoices } from './PushChoices';

export function GoogleTasksCard(): ReactNode {
  const { link, connect, choose, disconnect } = useGoogleTasks();
  const isConnected = link !== undefined && !link.needsConsent;
  const isFirstPush = link?.pushEnabled && !link.lastResult && !link.lastError;
  return (
    <LinkCard
      icon="logo-google"
      title="Google Tasks"
      detail="See your submissions in Google Calendar"
    >
      {isConnected && <PushChoices link={link} choose={choose} />}
      <LinkStatusLine status={link} busy={choose.isBusy ? 'Saving…' : isFirstPush && 'Sending…'} />
      <LinkActions>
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
      </LinkActions>
    </LinkCard>
  );
}
