import type { CanvasCredentials, CanvasIdentity } from '@foredue/core/api/school';
import type { FoundCourse, Reading } from '@foredue/core/imports/reading';
import { hostOf } from '@foredue/core/imports/schoolAddress';
import { utcDateOf } from '@foredue/core/time/plainDate';
import { DAY } from '@foredue/core/time/units';
import type { SchoolFetcher } from '../school/fetcher';
import * as resources from './resources';
import { CANVAS_LIMITS, openSession, Withheld, type CanvasSession } from './session';
import { workOf, type CourseAssignment } from './work';

const PLANNER_REACH = 366 * DAY;

export interface CanvasClient {
  identify(credentials: CanvasCredentials): Promise<CanvasIdentity>;
  read(credentials: CanvasCredentials, now: number): Promise<Reading>;
}

function nullIfWithheld(error: unknown): null {
  if (error instanceof Withheld) return null;
  throw error;
}

async function readCourses(session: CanvasSession): Promise<FoundCourse[]> {
  const path = 'courses?enrollment_state=active&enrollment_type=student';
  return (await session.all(path, resources.course))
    .filter((course) => !course.access_restricted_by_date)
    .map(({ id, name, course_code }) => ({ key: id, name: name ?? course_code ?? '' }));
}

async function readPlanner(
  session: CanvasSession,
  course: FoundCourse,
  now: number,
): Promise<resources.PlannerItem[]> {
  const query = new URLSearchParams({
    start_date: utcDateOf(now - PLANNER_REACH),
    end_date: utcDateOf(now + PLANNER_REACH),
    'context_codes[]': `course_${course.key}`,
  });
  const items = session.all(`planner/items?${query.toString()}`, resources.plannerItem);
  return (await items.catch(nullIfWithheld)) ?? [];
}

export function createCanvasClient(
  fetchSchool: SchoolFetcher,
  limits = CANVAS_LIMITS,
): CanvasClient {
  return {
    async identify(credentials) {
      const session = openSession(fetchSchool, credentials, limits);
      const user = await session.one('users/self', resources.user);
      return { name: user.name };
    },

    async read(credentials, now) {
      const session = openSession(fetchSchool, credentials, limits);
      const found: CourseAssignment[] = [];
      const planner: resources.PlannerItem[] = [];
      let unreadable = 0;

      for (const course of await readCourses(session)) {
        const path = `courses/${course.key}/assignments?include[]=submission&include[]=checkpoints`;
        const assignments = await session.all(path, resources.assignment).catch(nullIfWithheld);
        if (assignments === null) {
          unreadable += 1;
          continue;
        }
        found.push(...assignments.map((assignment) => ({ course, assignment })));
        if (assignments.some((assignment) => assignment.checkpoints?.length)) {
          planner.push(...(await readPlanner(session, course, now)));
        }
      }

      const { baseUrl } = credentials;
      const work = workOf(found, planner, baseUrl);
      return { source: 'canvas', via: 'token', hosts: [hostOf(baseUrl)], work, unreadable };
    },
  };
}
