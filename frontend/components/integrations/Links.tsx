import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NeedsAccount } from '@/components/account/NeedsAccount';
import { GoogleTasksCard } from '@/components/googleTasks/GoogleTasksCard';
import { CanvasCard } from '@/components/school/CanvasCard';
import { FeedsCard } from '@/components/school/FeedsCard';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { selectCourses } from '@/store/school/selectors';

export function Links(): ReactNode {
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  const hasCourses = useAppSelector(selectCourses).length > 0;
  const courses = hasCourses && (
    <RowGroup>
      <LinkRow
        icon="library-outline"
        label="Courses"
        detail="Choose subjects, or switch a course off"
        onPress={() => navigation.navigate('Courses')}
      />
    </RowGroup>
  );

  if (!signedIn) {
    return (
      <>
        <NeedsAccount
          title="Links need an account"
          detail="Sign in to have work arrive from Canvas or your school’s calendar, and to see it in Google Tasks. All you have added comes with you."
        >
          <Button
            kind="plain"
            label="Import calendar file"
            onPress={() => navigation.navigate('CalendarImport')}
          />
        </NeedsAccount>
        {courses}
      </>
    );
  }
  return (
    <>
      <CanvasCard />
      <FeedsCard />
      {courses}
      <GoogleTasksCard />
    </>
  );
}
