import { adoptTrial, eraseOwner } from '@/services/database/owners';
import { readShownRecords } from '@/services/database/recordRows';
import { storedValue } from '@/services/device/storedValue';
import { clearReminders } from '../reminders/thunks';
import type { AppThunk } from '../state';
import {
  ownerOf,
  pastLoaded,
  selectOwner,
  sessionClosed,
  sessionOpened,
  type Session,
} from './slice';

const storedSession = storedValue<Session>('session');

function openSession(session: Session): AppThunk {
  return async (dispatch, getState, { database }) => {
    const owner = ownerOf(session);
    // On every opening, so that an upgrade cut off after sign-in finishes at the next launch.
    if (session !== 'trial') await database.write((sql) => adoptTrial(sql, owner));
    const records = await database.read((sql) => readShownRecords(sql, owner, 'current'));
    dispatch(sessionOpened({ session, records }));
    const past = await database.read((sql) => readShownRecords(sql, owner, 'past'));
    if (selectOwner(getState()) === owner) dispatch(pastLoaded(past));
  };
}

export function beginSession(session: Session): AppThunk {
  return async (dispatch) => {
    await storedSession.write(session);
    await dispatch(openSession(session));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch) => {
    const session = await storedSession.read();
    if (session) await dispatch(openSession(session));
  };
}

/** Returns to Welcome. Kept records and unsent edits wait for the same account to sign in again. */
export function endSession(data: 'keep' | 'erase'): AppThunk {
  return async (dispatch, getState, { database, secrets }) => {
    const owner = selectOwner(getState());
    if (owner === null) return;
    dispatch(sessionClosed());
    if (data === 'erase') {
      await database.write((sql) => eraseOwner(sql, owner));
      await secrets.remove(owner);
    }
    await dispatch(clearReminders());
    // Last, so that after an interruption the server's refusal of this token finishes the job.
    await storedSession.write(null);
  };
}
