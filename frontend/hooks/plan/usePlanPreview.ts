import { useState } from 'react';
import { sessionsAfter, type ProposedSession } from '@foredue/core/planner/planChanges';
import type { WeekPlan } from '@foredue/core/planner/planWeek';
import type { FocusSession } from '@foredue/core/records/focusSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWeekPlan } from '@/store/plan/selectors';
import { acceptPlan } from '@/store/plan/thunks';
import { selectSessions } from '@/store/records/selectors';
import { useLeaveGuard } from '../forms/useLeaveGuard';

export interface SessionMove {
  session: ProposedSession;
  otherSessions: FocusSession[];
  onMove: (moved: ProposedSession) => void;
  onClose: () => void;
}

export interface PlanPreview {
  plan: WeekPlan;
  isEdited: boolean;
  drop: (session: ProposedSession) => void;
  beginMove: (session: ProposedSession) => void;
  move: SessionMove | undefined;
  startAgain: () => void;
  accept: () => Promise<void>;
  isAccepting: boolean;
}

interface Draft {
  plan: WeekPlan;
  isEdited?: boolean;
  moving?: ProposedSession;
  isAccepting?: boolean;
}

/** The plan follows the records and the clock until the student touches it, and then holds still. */
export function usePlanPreview(): PlanPreview {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<Draft>();
  const plan = useAppSelector((state) => draft?.plan ?? selectWeekPlan(state));
  const sessions = useAppSelector(selectSessions);
  const { isEdited = false, isAccepting = false, moving } = draft ?? {};
  const close = useLeaveGuard(isEdited);

  const replacing = (session: ProposedSession, ...others: ProposedSession[]): WeekPlan => ({
    ...plan,
    added: plan.added.flatMap((one) => (one === session ? others : one)),
  });

  return {
    plan,
    isEdited,
    isAccepting,
    drop: (session) => setDraft({ plan: replacing(session), isEdited: true }),
    beginMove: (session) => setDraft({ plan, isEdited, moving: session }),
    move: moving && {
      session: moving,
      otherSessions: sessionsAfter(replacing(moving), sessions),
      onMove: (moved) => setDraft({ plan: replacing(moving, moved), isEdited: true }),
      onClose: () => setDraft(isEdited ? { plan, isEdited } : undefined),
    },
    startAgain: () => setDraft(undefined),
    async accept() {
      setDraft({ plan, isEdited, isAccepting: true });
      if (await dispatch(acceptPlan(plan, 'Your week is planned'))) close();
      else setDraft(draft);
    },
  };
}
