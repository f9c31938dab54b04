import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeSettings } from '@/store/settings/thunks';
import { Pills } from '../ui/Pills';
import { Section } from '../ui/Section';

const APPEARANCES = [
  { label: 'Dark', value: 'dark' },
  { label: 'Light', value: 'light' },
  { label: 'System', value: 'system' },
] as const;

export function Appearance(): ReactNode {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.appearance);
  return (
    <Section title="Appearance">
      <Pills
        name="Appearance"
        options={APPEARANCES}
        value={chosen}
        onChange={(appearance) => dispatch(changeSettings({ appearance }))}
      />
    </Section>
  );
}
