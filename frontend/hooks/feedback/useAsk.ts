import { createContext, use, useCallback, useEffect, useRef } from 'react';

export interface Question {
  title: string;
  message?: string;
  answers: readonly string[];
  cancel?: string;
  isDestructive?: boolean;
}

/** Resolves to the answer that was tapped, or to undefined if the student cancelled. */
type Ask = (question: Question) => Promise<string | undefined>;

/** The question is cancelled once the signal says that its asker has gone. */
export type AskUntil = (question: Question, signal?: AbortSignal) => ReturnType<Ask>;

export const AskContext = createContext<AskUntil | null>(null);

export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('useAsk needs a QuestionProvider above it');
  const presence = useRef<AbortController>(null);
  useEffect(() => {
    const mounted = new AbortController();
    presence.current = mounted;
    return () => mounted.abort();
  }, []);
  return useCallback((question) => ask(question, presence.current?.signal), [ask]);
}

type Confirm = (question: Omit<Question, 'answers'> & { action: string }) => Promise<boolean>;

/** A question with one action, which is taken to be destructive unless it says otherwise. */
export function useConfirm(): Confirm {
  const ask = useAsk();
  return useCallback(
    async ({ action, ...question }) =>
      (await ask({ isDestructive: true, ...question, answers: [action] })) === action,
    [ask],
  );
}
