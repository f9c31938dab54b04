import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { browserTextScale } from '@/theme/browserTextScale';

const VARIANTS = {
  title: 'font-bold text-3xl leading-10',
  figure: 'font-bold text-2xl',
  heading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-medium text-sm',
  small: 'font-regular text-sm',
  badge: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  white: 'text-white',
  navy: 'text-navy',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  level,
  className = '',
  ...props
}: Props): ReactNode {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  // react-native-web ignores the limit, so the text is zoomed back down to it.
  const zoom = (props.maxFontSizeMultiplier ?? Infinity) / browserTextScale;
  return (
    <NativeText
      {...heading}
      {...props}
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={zoom < 1 ? [props.style, { zoom } as TextStyle] : props.style}
      className={`web:min-w-0 ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    />
  );
}
