import { useEffect, useState } from 'react';
import { useApi } from './useApi';

export interface Fetched<Answer> {
  answer?: Answer;
  error?: Error;
  retry: () => void;
  /** For when a later request has changed the answer. */
  replace: (answer: Answer) => void;
}

/** What the backend answers at this address, for the few things that are not synced records. */
export function useFetched<Answer>(url: string): Fetched<Answer> {
  const api = useApi();
  const [result, setResult] = useState<{ answer?: Answer; error?: Error }>();

  useEffect(() => {
    if (result) return;
    api<Answer>({ url }).then(
      (answer) => setResult({ answer }),
      (error: Error) => setResult({ error }),
    );
  }, [api, url, result]);

  return {
    ...result,
    retry: () => setResult(undefined),
    replace: (answer) => setResult({ answer }),
  };
}
