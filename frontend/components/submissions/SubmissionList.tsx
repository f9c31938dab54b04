import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { useTask } from '@/hooks/feedback/useTask';
import type { HomeList } from '@/hooks/submissions/useHomeList';
import { selectSignedIn } from '@/store/account/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sync } from '@/store/sync/thunks';
import { HomeNotices } from './HomeNotices';
import { NoSubmissions } from './NoSubmissions';
import { SubmissionRow } from './SubmissionRow';

const renderRow: ListRenderItem<Submission> = ({ item }) => <SubmissionRow submission={item} />;
const idOf = ({ id }: Submission): string => id;
// Holding the position would hide a new first row above the top.
const FREE_POSITION = { disabled: true };

export function SubmissionList({ submissions, status, search }: HomeList): ReactNode {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectSignedIn) !== null;
  const refresh = useTask(() => dispatch(sync({ retryRejected: true })));
  const list = useRef<FlashListRef<Submission>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [status, search]);

  return (
    <FlashList
      ref={list}
      // With no rows to focus, this is the keyboard's only way to scroll.
      tabIndex={submissions.length === 0 ? 0 : undefined}
      data={submissions}
      renderItem={renderRow}
      keyExtractor={idOf}
      ListHeaderComponent={status === 'open' && !search ? HomeNotices : null}
      ListEmptyComponent={<NoSubmissions status={status} isSearching={search !== null} />}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isBusy}
      onRefresh={isSignedIn ? refresh.run : undefined}
    />
  );
}
