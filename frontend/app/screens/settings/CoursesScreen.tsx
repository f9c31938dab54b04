import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CoursesScreen(): ReactNode {
  return <Screen title="Courses">{null}</Screen>;
}
