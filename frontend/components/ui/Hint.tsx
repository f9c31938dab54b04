import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  quiet: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  /** Nothing shows without it. */
  children: string | false | null | undefined;
}

/** A note, a warning or an error, beside the thing that it is about. */
export function Hint({ tone = 'quiet', children }: Props): ReactNode {
  // Phones do not speak an alert by themselves, as browsers do.
  useEffect(() => {
    if (children && tone !== 'quiet') AccessibilityInfo.announceForAccessibility(children);
  }, [children, tone]);

  if (!children) return null;
  return (
    <View
      role={tone === 'quiet' ? undefined : 'alert'}
      accessible
      className="flex-row items-start gap-2"
    >
      <Icon name={ICONS[tone]} size={18} tone={tone} />
      <Text variant="small" tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
