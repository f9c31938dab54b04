import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  sessionFrom,
  sessionSchema,
  sessionValuesOf,
  type SessionValues,
} from '@foredue/core/planner/sessionForm';
import { suggestSession } from '@foredue/core/planner/suggestSession';
import { changedFields } from '@foredue/core/records/changedFields';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { deletion } from '@foredue/core/sync/edit';
import { deviceClock } from '@/services/device/clock';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectWorkload } from '@/store/plan/selectors';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useSave } from '../records/useSave';

export interface SessionFormSubject {
  /** The session to move or plan again. Without it, a new one is planned. */
  session?: FocusSession;
  submissionId?: string;
}

interface SessionForm extends EditForm<SessionValues> {
  otherSessions: FocusSession[];
  cancelSession: () => Promise<void>;
}

const schema = sessionSchema(deviceClock);

export function useSessionForm({ session, submissionId }: SessionFormSubject): SessionForm {
  const save = useSave();
  const workload = useAppSelector(selectWorkload);
  const clock = useAppSelector(selectClock);
  const [id] = useState(() => session?.id ?? randomUUID());
  const [offered] = useState(() =>
    session && Date.parse(session.startAt) > clock.now
      ? session
      : suggestSession(session ?? { submissionId }, workload, clock),
  );

  const editForm = useEditForm<SessionValues>({
    schema,
    initial: sessionValuesOf(offered, clock.zone),
    onSave(values) {
      const placed = sessionFrom(values, clock.zone);
      const fields = session
        ? changedFields(session, placed)
        : { ...placed, state: 'planned' as const };
      return save([{ entity: 'focusSession', id, fields }]);
    },
  });

  return {
    ...editForm,
    otherSessions: workload.sessions.filter((other) => other.id !== id),
    async cancelSession() {
      if (await save([deletion('focusSession', id)], 'Session cancelled')) editForm.close();
    },
  };
}
