import type { ReactNode } from 'react';
import { PRIVACY_NOTICE } from '@/components/settings/privacyNotice';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      {Object.entries(PRIVACY_NOTICE).map(([topic, words]) => (
        <Card key={topic}>
          <Text level={2} variant="strong">
            {topic}
          </Text>
          <Text variant="small" tone="quiet">
            {words}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
