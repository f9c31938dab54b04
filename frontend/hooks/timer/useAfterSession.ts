import { useNavigation } from '@react-navigation/native';
import type { FocusSession } from '@foredue/core/records/focusSession';
import type { Submission } from '@foredue/core/records/submission';
import { MINUTE } from '@foredue/core/time/units';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectStudyPreferences } from '@/store/records/selectors';
import { changeSettings } from '@/store/settings/thunks';
import { toggleDone } from '@/store/submissions/thunks';
import { runFreeSession } from '@/store/timer/thunks';
import { useTask, type Task } from '../feedback/useTask';

export interface AfterSession {
  breakMinutes: number;
  /** Set once a break has been taken. */
  breakEndsAt?: number;
  takeBreak: () => unknown;
  anotherRound: Task;
  markDone: (submission: Submission) => Promise<void>;
  finish: () => void;
}

export function useAfterSession(session: FocusSession): AfterSession {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { breakMinutes } = useAppSelector(selectStudyPreferences);
  const studyBreak = useAppSelector((state) => state.settings.studyBreak);

  return {
    breakMinutes,
    breakEndsAt: studyBreak?.afterSessionId === session.id ? studyBreak.endsAt : undefined,
    takeBreak: () =>
      dispatch(
        changeSettings({
          studyBreak: { afterSessionId: session.id, endsAt: Date.now() + breakMinutes * MINUTE },
        }),
      ),
    anotherRound: useTask(async () => {
      const id = await dispatch(runFreeSession(session));
      if (id) navigation.navigate('Timer', { id });
    }),
    async markDone(submission) {
      if (await dispatch(toggleDone(submission))) navigation.goBack();
    },
    finish() {
      void dispatch(changeSettings({ studyBreak: null }));
      navigation.goBack();
    },
  };
}
