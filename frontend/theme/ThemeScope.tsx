import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from './useTheme';

/** Gives Tailwind's colour classes their values. A modal needs its own, being outside the page. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  const { colors } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([role, hex]) => [`--${role}`, hex]))),
    [colors],
  );
  return <View {...props} style={variables} />;
}
