import type { ReactNode } from 'react';
import type { LinkStatus } from '@foredue/core/records/linkStatus';
import { Hint } from '@/components/ui/Hint';
import type { Outcome } from '@/hooks/school/useLinkWork';

/** How the last button fared, unless the link's own status already says so. */
export function OutcomeHint({
  outcome,
  status,
}: {
  outcome?: Outcome;
  status?: LinkStatus;
}): ReactNode {
  return (
    <Hint tone={outcome?.tone}>{outcome?.message !== status?.lastError && outcome?.message}</Hint>
  );
}
