import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { useTheme } from '@/theme/useTheme';
import type { PickerProps } from './pickerProps';

export function SystemPicker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const theme = useTheme();
  const input = useRef<HTMLInputElement>(null);

  // A half-typed date has no value either. It must fail validation, not pass for "no date".
  const report = ({ currentTarget, type }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = currentTarget.validity.badInput ? '' : currentTarget.value || null;
    // A year left at two digits is this century's.
    const meant = typed && type === 'blur' ? typed.replace(/^00(?=\d\d-)/, '20') : typed;
    if (meant !== value) onChange(meant);
  };

  useEffect(() => {
    if (value === null && input.current) input.current.value = '';
  }, [value]);

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onChange={report}
      onBlur={report}
      style={{ colorScheme: theme.mode }}
      className={`min-h-11 min-w-0 flex-1 bg-transparent font-regular text-base ${value ? 'text-ink' : 'text-quiet'}`}
    />
  );
}
