import { array, boolean, object, string, type InferType } from 'yup';
import { instant } from '@foredue/core/records/fields';

// The parts of Canvas's answers that Foredue reads.

const id = string()
  .required()
  .matches(/^[\w~-]{1,40}$/);
const time = instant('Time').nullable();
const flag = boolean().nullable();

export const user = object({ id, name: string().default('') });

export const course = object({
  id,
  name: string().nullable(),
  course_code: string().nullable(),
  access_restricted_by_date: flag,
});

export const assignment = object({
  id,
  name: string().nullable(),
  due_at: time,
  checkpoints: array(object({ tag: string().required().max(40), due_at: time }))
    .nullable()
    // A discussion has two. Checking an endless list would hold up the whole server.
    .transform((list: unknown): unknown => (Array.isArray(list) ? list.slice(0, 2) : list)),
  submission: object({ submitted_at: time, excused: flag, redo_request: flag }).nullable(),
});

export const plannerItem = object({
  html_url: string().nullable(),
  plannable_date: time,
  plannable: object({ sub_assignment_tag: string().nullable() }),
  submissions: object({ submitted: flag, excused: flag, redo_request: flag })
    .nullable()
    .transform((submissions: unknown) => submissions || null),
});

export type Assignment = InferType<typeof assignment>;
export type PlannerItem = InferType<typeof plannerItem>;
