import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Loading } from '@/components/ui/Loading';
import type { Fetched } from '@/hooks/api/useFetched';

/** Stands in for an answer that has not come: a spinner, or the reason and a way to ask again. */
export function Fetching({ error, retry }: Pick<Fetched<never>, 'error' | 'retry'>): ReactNode {
  if (!error) return <Loading />;
  return (
    <>
      <Hint tone="danger">{error.message}</Hint>
      <Button kind="secondary" label="Try again" onPress={retry} />
    </>
  );
}
