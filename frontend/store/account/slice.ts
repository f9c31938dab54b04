import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignedIn } from '@foredue/core/api/auth';
import { TRIAL_OWNER } from '@/services/database/owners';
import type { ShownRecords } from '@/services/database/recordRows';

export type Session = 'trial' | SignedIn;

export function ownerOf(session: Session): string {
  return session === 'trial' ? TRIAL_OWNER : session.user.id;
}

const initialState: { session: Session | null; awaitsPast: boolean } = {
  session: null,
  awaitsPast: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionOpened: (
      _,
      { payload }: PayloadAction<{ session: Session; records: ShownRecords }>,
    ) => ({ session: payload.session, awaitsPast: true }),
    pastLoaded(state, _: PayloadAction<ShownRecords>) {
      state.awaitsPast = false;
    },
    sessionClosed: () => initialState,
  },
  selectors: {
    /** Whose records are open. Null on Welcome. */
    selectOwner: ({ session }) => session && ownerOf(session),
    /** True for a moment after opening, while finished and deleted records are still being read. */
    selectAwaitsPast: ({ awaitsPast }) => awaitsPast,
    /** Null on Welcome and in the trial. */
    selectSignedIn: ({ session }) => (session === 'trial' ? null : session),
  },
});

export const { sessionOpened, pastLoaded, sessionClosed } = accountSlice.actions;
export const { selectOwner, selectAwaitsPast, selectSignedIn } = accountSlice.selectors;
