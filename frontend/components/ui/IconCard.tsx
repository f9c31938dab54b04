import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

export function IconCard({ icon, title, detail, children }: Props): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3 pb-1">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-raised">
          <Icon name={icon} tone="accent" />
        </View>
        <View className="flex-1">
          <Text level={2} variant="strong">
            {title}
          </Text>
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** A card's compact buttons. */
export function CardActions({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
