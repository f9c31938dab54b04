import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { selectAwaitsPast } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { selectSubmissions } from '@/store/records/selectors';
import { OnceFetched } from '../account/OnceFetched';
import { EmptyState } from '../ui/EmptyState';

export function NoSubmissions({
  status,
  isSearching,
}: {
  status: Submission['status'];
  isSearching: boolean;
}): ReactNode {
  const hasAny = useAppSelector((state) => selectSubmissions(state).length > 0);

  if (useAppSelector(selectAwaitsPast)) return null;
  if (isSearching) {
    const detail = `Try other words, or look under ${status === 'open' ? 'Done' : 'Open'}.`;
    return <EmptyState icon="search" title="Nothing matches" detail={detail} />;
  }
  if (status === 'done')
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing done yet"
        detail="Work that you tick off is kept here."
      />
    );
  if (hasAny)
    return (
      <EmptyState
        icon="sunny-outline"
        title="All done"
        detail="Nothing is due. Enjoy the free time."
      />
    );
  return (
    <OnceFetched>
      <EmptyState icon="document-text-outline" title="No submissions yet – tap + to add one" />
    </OnceFetched>
  );
}
