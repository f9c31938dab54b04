import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Edit } from '@foredue/core/sync/edit';
import { sessionClosed, sessionOpened } from '../account/slice';

interface Confirmation {
  message: string;
  undo?: Edit[];
}

interface Feedback {
  confirmation: Confirmation | null;
  error: { message: string } | null;
}

const initialState: Feedback = { confirmation: null, error: null };

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    confirmationShown: (state, { payload }: PayloadAction<Confirmation>) => ({
      ...state,
      confirmation: payload,
    }),
    confirmationDismissed: (state) => ({ ...state, confirmation: null }),
    errorShown: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      error: { message: payload },
    }),
  },
  // One owner's undo must never be offered to the next.
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, () => initialState).addCase(sessionClosed, () => initialState),
});

export const { confirmationShown, confirmationDismissed, errorShown } = feedbackSlice.actions;
