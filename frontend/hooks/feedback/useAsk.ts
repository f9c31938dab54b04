import { createContext, use, useCallback } from 'react';

export interface Question {
  title: string;
  message?: string;
  answers: readonly string[];
  cancel?: string;
  isDestructive?: boolean;
}

/** Resolves to the answer that was tapped, or to undefined if the student cancelled. */
export type Ask = (question: Question) => Promise<string | undefined>;

export const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('useAsk needs a QuestionProvider above it');
  return ask;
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
