import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignedIn } from '@foredue/core/api/auth';
import { TRIAL_OWNER } from '@/services/database/owners';
import type { ShownRecords } from '@/services/database/recordRows';

export type Session = 'trial' | SignedIn;

export function ownerOf(session: Session): string {
  return session === 'trial' ? TRIAL_OWNER : session.user.id;
}

const initialState: { session: Session | null } = { session: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionOpened: (
      _,
      { payload }: PayloadAction<{ session: Session; records: ShownRecords }>,
    ) => ({ session: payload.session }),
    sessionClosed: () => initialState,
  },
  selectors: {
    /** Whose records are open. Null on Welcome. */
    selectOwner: ({ session }) => session && ownerOf(session),
    /** Null on Welcome and in the trial. */
    selectSignedIn: ({ session }) => (session === 'trial' ? null : session),
  },
});

export const { sessionOpened, sessionClosed } = accountSlice.actions;
export const { selectOwner, selectSignedIn } = accountSlice.selectors;
