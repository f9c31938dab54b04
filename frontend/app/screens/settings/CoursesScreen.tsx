import type { ReactNode } from 'react';
import { CourseCard } from '@/components/school/CourseCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectCourses } from '@/store/school/selectors';

export default function CoursesScreen(): ReactNode {
  const courses = useAppSelector(selectCourses);
  return (
    <Screen title="Courses">
      {courses.length === 0 && (
        <EmptyState
          icon="library-outline"
          title="No courses yet"
          detail="They appear here once work has come from Canvas or a calendar."
        />
      )}
      {courses.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
    </Screen>
  );
}
