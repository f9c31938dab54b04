import type { PlanChanges } from '@foredue/core/planner/planChanges';
import { planEdits } from '@foredue/core/planner/planEdits';
import { save } from '../records/thunks';
import type { AppThunk } from '../state';

export function acceptPlan(changes: PlanChanges, undoMessage: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(save(planEdits(changes, getState().records.focusSession), undoMessage));
}
