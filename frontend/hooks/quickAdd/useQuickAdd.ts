import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'react-redux';
import type { Detail, parseQuickAdd } from '@foredue/core/quickAdd/parseQuickAdd';
import { showFailure } from '@/store/feedback/thunks';
import { useAppDispatch } from '@/store/hooks';
import { selectQuickAddContext } from '@/store/quickAdd/selectors';
import { save } from '@/store/records/thunks';
import type { RootState } from '@/store/state';

export interface Draft {
  text: string;
  dismissed: readonly Detail[];
  /** A problem is not shown while the student is still typing their way past it. */
  wasRefused: boolean;
}

interface QuickAdd {
  draft: Draft;
  setText: (text: string) => void;
  dismiss: (detail: Detail) => void;
  submit: () => Promise<void>;
}

const BLANK: Draft = { text: '', dismissed: [], wasRefused: false };

export function useQuickAdd(
  loadParser: () => Promise<{ parseQuickAdd: typeof parseQuickAdd }>,
): QuickAdd {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [draft, setDraft] = useState(BLANK);

  async function add(): Promise<boolean> {
    const parser = await loadParser();
    const context = selectQuickAddContext(store.getState());
    const { fields, problem } = parser.parseQuickAdd(draft.text, context, draft.dismissed);
    if (problem) return false;
    return dispatch(
      save(
        [
          {
            entity: 'submission',
            id: randomUUID(),
            fields: { ...fields, status: 'open', source: 'manual' },
          },
        ],
        `Added: ${fields.title}`,
      ),
    );
  }

  return {
    draft,
    setText: (text) => setDraft(text === '' ? BLANK : { ...draft, text }),
    dismiss: (detail) => setDraft({ ...draft, dismissed: [...draft.dismissed, detail] }),
    async submit() {
      if (draft.text.trim() === '') return;
      // Cleared first, so that a second Enter adds nothing and the next line can begin at once.
      setDraft(BLANK);
      const isAdded = await add().catch((error: unknown) => void dispatch(showFailure(error)));
      if (!isAdded)
        setDraft(({ text }) => ({ ...draft, text: draft.text + text, wasRefused: true }));
    },
  };
}
