import { useState } from 'react';
import { ExplainedError } from '@/services/explainedError';
import { showFailure } from '@/store/feedback/thunks';
import { useAppDispatch } from '@/store/hooks';
import { sync } from '@/store/sync/thunks';

export interface Outcome {
  tone: 'success' | 'danger';
  message: string;
}

interface LinkWork<Action> {
  running?: Action;
  outcome?: Outcome;
  /** The work may resolve to a message of success. */
  run: (action: Action, work: () => Promise<string | void>) => Promise<void>;
}

/** Runs one of a link's buttons, and keeps its outcome on screen for longer than a toast would. */
export function useLinkWork<Action extends string>(): LinkWork<Action> {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Omit<LinkWork<Action>, 'run'>>({});

  async function outcomeOf(work: () => Promise<string | void>): Promise<Outcome | undefined> {
    try {
      const message = await work();
      return typeof message === 'string' ? { tone: 'success', message } : undefined;
    } catch (error) {
      if (error instanceof ExplainedError) return { tone: 'danger', message: error.message };
      dispatch(showFailure(error));
      return undefined;
    }
  }

  return {
    ...state,
    async run(action, work) {
      setState({ running: action });
      const outcome = await outcomeOf(work);
      // The backend records a failure on the link too.
      await dispatch(sync());
      setState({ outcome });
    },
  };
}
