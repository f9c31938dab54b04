import type { ReactNode } from 'react';
import { AccountCard } from '@/components/account/AccountCard';
import { LeaveRows } from '@/components/account/LeaveRows';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Appearance } from '@/components/settings/Appearance';
import { SettingsLinks } from '@/components/settings/SettingsLinks';

export default function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <AccountCard />
      <SettingsLinks />
      <Appearance />
      <LeaveRows />
    </TabScreen>
  );
}
