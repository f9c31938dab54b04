import { useAsk, type Question } from '../feedback/useAsk';

const ONE = 'Only this one';
const ONWARD = 'This and later ones';

type AskScope = (question: Omit<Question, 'answers'>) => Promise<'one' | 'onward' | undefined>;

/** Asks how much of a repeat a change is meant for. */
export function useRepeatScope(): AskScope {
  const ask = useAsk();
  return async (question) => {
    const answer = await ask({
      message: 'This submission repeats.',
      ...question,
      answers: [ONE, ONWARD],
    });
    if (answer === undefined) return undefined;
    return answer === ONE ? 'one' : 'onward';
  };
}
