import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '../ui/Banner';

export function OfflineBanner(): ReactNode {
  const isOffline = useAppSelector((state) => state.sync.isOffline);
  return isOffline && <Banner icon="cloud-offline-outline" message="Offline – changes will sync" />;
}
