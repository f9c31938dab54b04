import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@foredue/core/time/instant';
import { sessionOpened } from '../account/slice';

interface SyncState {
  /** The device has no connection, or the server is slow or down. */
  isOffline: boolean;
  syncedAt: Instant | null;
  /** Why the server refused a record's change, by the record's id. */
  problems: Record<string, string>;
  /** The zone that the server last heard of from this device. */
  reportedZone?: string;
  /** Counts saves, so that each can prompt a sync. */
  saves: number;
}

const initialState: SyncState = { isOffline: false, syncedAt: null, problems: {}, saves: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    editsQueued: (state) => ({ ...state, saves: state.saves + 1 }),
    syncUpdated: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionOpened, () => initialState),
});

export const { editsQueued, syncUpdated } = syncSlice.actions;
