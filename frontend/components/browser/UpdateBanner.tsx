import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Workbox } from 'workbox-window';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const worker = new Workbox('/sw.js');
const updateIsWaiting = new Promise((resolve) => worker.addEventListener('waiting', resolve));
// Without the worker the app still runs, though not offline.
worker.register().catch(() => undefined);

function takeUpdate(): void {
  worker.addEventListener('controlling', () => location.reload());
  worker.messageSkipWaiting();
}

/** A new version waits for a tap or the next opening, so it never swaps code under a running page. */
export function UpdateBanner(): ReactNode {
  const [isWaiting, setIsWaiting] = useState(false);
  useEffect(() => void updateIsWaiting.then(() => setIsWaiting(true)), []);

  if (!isWaiting) return null;
  return (
    <View className="w-full max-w-column self-center px-5 pt-3">
      <Banner icon="sparkles-outline" tone="accent" message="A new version of Foredue is ready.">
        <Button compact kind="plain" label="Update" onPress={takeUpdate} />
      </Banner>
    </View>
  );
}
