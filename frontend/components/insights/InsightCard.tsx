import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** The chart in a sentence or, when there is nothing to draw, what would fill it. */
  summary: string;
  children?: ReactNode;
}

export function InsightCard({ title, summary, children }: Props): ReactNode {
  return (
    <Card role="region" aria-label={title}>
      <View className="gap-1">
        <Text level={2} variant="heading">
          {title}
        </Text>
        <Text variant="small" tone="quiet">
          {summary}
        </Text>
      </View>
      {children}
    </Card>
  );
}
