import { mapCourse } from '@foredue/core/imports/courses';
import type { Course } from '@foredue/core/records/course';
import { deletion } from '@foredue/core/sync/edit';
import { plural } from '@foredue/core/text/plural';
import { useAppSelector } from '@/store/hooks';
import { selectSubmissions } from '@/store/records/selectors';
import { useSave } from '../records/useSave';

interface CourseControls {
  openCount: number;
  setEnabled: (enabled: boolean) => Promise<boolean>;
  setSubject: (subject: string | null) => Promise<boolean>;
  deleteOpenWork: () => Promise<boolean>;
}

export function useCourse(course: Course): CourseControls {
  const save = useSave();
  const submissions = useAppSelector(selectSubmissions);
  const open = submissions.filter(
    ({ courseId, status }) => courseId === course.id && status === 'open',
  );
  return {
    openCount: open.length,
    setEnabled: (enabled) => save([{ entity: 'course', id: course.id, fields: { enabled } }]),
    setSubject: (subject) => save(mapCourse(course, subject, submissions)),
    deleteOpenWork: () =>
      save(
        open.map(({ id }) => deletion('submission', id)),
        `Deleted ${plural(open.length, 'submission')}`,
      ),
  };
}
