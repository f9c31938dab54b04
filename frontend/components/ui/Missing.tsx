import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** In place of a screen whose record is gone, as from an old link or a deletion elsewhere. */
export function Missing({ kind }: { kind: string }): ReactNode {
  return (
    <Screen title={kind}>
      <EmptyState
        icon="help-circle-outline"
        title={`This ${kind.toLowerCase()} isn’t here`}
        detail="It may have been deleted, or not have synced yet."
      />
    </Screen>
  );
}
