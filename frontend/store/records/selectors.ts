import { createSelector } from '@reduxjs/toolkit';
import { withDefaults } from '@foredue/core/records/defaults';
import type { EntityName, RecordOf } from '@foredue/core/records/entities';
import { STUDY_PREFERENCES_ID } from '@foredue/core/records/studyPreferences';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { subjectColors, subjectNames } from '@foredue/core/subjects/subjects';
import { deadlineOrder, lastDoneFirst } from '@foredue/core/submissions/order';
import type { Timetable } from '@foredue/core/timetable/timetable';
import { SUBJECT_COLORS } from '@/theme/subjectColors';
import { selectDayClock } from '../clock/slice';
import type { RootState } from '../state';

type Selector<Value> = (state: RootState) => Value;

export function liveRecords<E extends EntityName>(entity: E): Selector<RecordOf<E>[]> {
  return createSelector(
    [(state: RootState): ReadonlyMap<string, RecordOf<E>> => state.records[entity]],
    (byId) => [...byId.values()].filter((record) => !record.deleted),
  );
}

function settingsRecord<E extends EntityName>(entity: E, id: string): Selector<RecordOf<E>> {
  const defaults = withDefaults(entity, id);
  return (state) => selectRecord(state, entity, id) ?? defaults;
}

/** The record, unless it is unknown or deleted. */
export function selectRecord<E extends EntityName>(
  state: RootState,
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  const record = state.records[entity].get(id ?? '');
  return record?.deleted ? undefined : record;
}

export const selectSubmissions = liveRecords('submission');
export const selectSteps = liveRecords('step');
export const selectSessions = liveRecords('focusSession');
export const selectClasses = liveRecords('classSlot');
export const selectStudyPreferences = settingsRecord('studyPreferences', STUDY_PREFERENCES_ID);

export const selectTimetable = createSelector(
  [settingsRecord('timetableConfig', TIMETABLE_CONFIG_ID), selectClasses, liveRecords('holiday')],
  (config, classes, holidays): Timetable => ({ config, classes, holidays }),
);

const selectDeadlineOrder = createSelector([selectDayClock], ({ zone }) => deadlineOrder(zone));

export const selectOpenSubmissions = createSelector(
  [selectSubmissions, selectDeadlineOrder],
  (submissions, inOrder) => inOrder(submissions.filter(({ status }) => status === 'open')),
);

export const selectDoneSubmissions = createSelector([selectSubmissions], (submissions) =>
  lastDoneFirst(submissions.filter(({ status }) => status === 'done')),
);

/** The subjects of the timetable and of open work. */
export const selectSubjects = createSelector([selectClasses, selectOpenSubmissions], subjectNames);

export const selectSubjectColors = createSelector([selectClasses], (classes) =>
  subjectColors(classes, SUBJECT_COLORS),
);

export const selectEverySubject = createSelector([selectClasses, selectSubmissions], subjectNames);
