import { assignmentUrl, nameCanvasWork } from '@foredue/core/canvas/work';
import type { FoundCourse, FoundWork } from '@foredue/core/imports/reading';
import { toInstant, type Instant } from '@foredue/core/time/instant';
import type { Assignment, PlannerItem } from './resources';

export interface CourseAssignment {
  course: FoundCourse;
  assignment: Assignment;
}

function instantOf(time: string | null | undefined): Instant | null {
  return time ? toInstant(Date.parse(time)) : null;
}

// A grade proves nothing: missing work is often graded zero.
function isDone(state: PlannerItem['submissions'] | undefined): boolean {
  return Boolean(state?.excused || (state?.submitted && !state.redo_request));
}

function checkpointKeyOf({ html_url, plannable }: PlannerItem): string {
  return `${/\/assignments\/([\w~]+)/.exec(html_url ?? '')?.[1]}/${plannable.sub_assignment_tag}`;
}

/** Only the planner has the student's own date and progress for a discussion's checkpoints. */
export function workOf(
  assignments: readonly CourseAssignment[],
  planner: readonly PlannerItem[],
  baseUrl: string,
): FoundWork[] {
  const planned = new Map(planner.map((item) => [checkpointKeyOf(item), item]));

  return assignments.flatMap(({ course, assignment }) => {
    const { id, due_at, checkpoints, submission } = assignment;
    const name = assignment.name ?? '';
    const at = instantOf(submission?.submitted_at);
    const done = isDone({ ...submission, submitted: at !== null });
    const shared = { course, url: assignmentUrl(baseUrl, course.key, id) };

    if (!checkpoints?.length) {
      const dueAt = instantOf(due_at);
      return { ...shared, ...nameCanvasWork({ id, name }), dueAt, progress: { done, at } };
    }
    return checkpoints.map((checkpoint) => {
      const own = planned.get(`${id}/${checkpoint.tag}`);
      return {
        ...shared,
        ...nameCanvasWork({ id, name, checkpoint: checkpoint.tag }),
        dueAt: instantOf(own?.plannable_date ?? checkpoint.due_at),
        // Canvas gives one time for the whole discussion, which says nothing of either checkpoint.
        progress: { done: own?.submissions ? isDone(own.submissions) : done, at: null },
      };
    });
  });
}
