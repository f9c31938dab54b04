import type { Assignment, Course, Deadline, HandIn } from './school';

function canvasTime(time: string | null | undefined): string | null {
  return time?.replace(/\.\d+Z$/, 'Z') ?? null;
}

export function courseJson({ id, name, code, access, role = 'student' }: Course): object {
  if (access === 'restrictedByDate') return { id, access_restricted_by_date: true };
  return { id, name, course_code: code, enrollments: [{ type: role, enrollment_state: 'active' }] };
}

function submissionJson({ submittedAt, excused, graded, redoRequested }: HandIn = {}): object {
  const ungraded = submittedAt ? 'submitted' : 'unsubmitted';
  return {
    workflow_state: graded || excused ? 'graded' : ungraded,
    submitted_at: canvasTime(submittedAt),
    excused: excused ?? null,
    redo_request: redoRequested ?? false,
  };
}

export function assignmentJson(
  assignment: Assignment,
  courseUrl: string,
  include: string[],
): object {
  const { id, name, dueAt, ownDueAt, handIn, checkpoints = [] } = assignment;
  return {
    id,
    name,
    description: `<p>Instructions for ${name}.</p>`,
    due_at: canvasTime(ownDueAt ?? dueAt),
    html_url: `${courseUrl}/assignments/${id}`,
    submission_types: [checkpoints.length > 0 ? 'discussion_topic' : 'online_upload'],
    ...(include.includes('submission') && { submission: submissionJson(handIn) }),
    ...(include.includes('checkpoints') && {
      has_sub_assignments: checkpoints.length > 0,
      checkpoints: checkpoints.map(({ tag, dueAt }) => ({ name, tag, due_at: canvasTime(dueAt) })),
    }),
  };
}

interface PlannerItemJson {
  plannable_date: string | null;
  [field: string]: unknown;
}

export function plannerJson(course: Course): PlannerItemJson[] {
  return course.assignments.flatMap((assignment) => {
    const deadlines: (Deadline & { tag?: string })[] = assignment.checkpoints ?? [assignment];
    return deadlines.map(({ tag, dueAt, ownDueAt, handIn }) => ({
      course_id: course.id,
      plannable_type: tag ? 'sub_assignment' : 'assignment',
      plannable_date: canvasTime(ownDueAt ?? dueAt),
      plannable: { title: assignment.name, sub_assignment_tag: tag },
      html_url: `/courses/${course.id}/assignments/${assignment.id}${handIn ? '/submissions/1' : ''}`,
      submissions: {
        submitted: handIn?.submittedAt !== undefined,
        excused: handIn?.excused ?? false,
        redo_request: handIn?.redoRequested ?? false,
      },
    }));
  });
}
