import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { subjectOfCourse } from '@foredue/core/imports/courses';
import type { Course } from '@foredue/core/records/course';
import { plural } from '@foredue/core/text/plural';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCourse } from '@/hooks/school/useCourse';
import { SubjectSheet } from './SubjectSheet';

export function CourseCard({ course }: { course: Course }): ReactNode {
  const { openCount, setEnabled, setSubject, deleteOpenWork } = useCourse(course);
  const [isChoosing, setIsChoosing] = useState(false);
  const { name, enabled } = course;
  return (
    <View role="group" aria-label={name}>
      <RowGroup>
        <SwitchRow
          label={name}
          detail={enabled ? undefined : 'Nothing is added or updated'}
          value={enabled}
          onChange={setEnabled}
        />
        {enabled && (
          <LinkRow
            icon="pricetag-outline"
            label="Subject"
            detail={subjectOfCourse(course)}
            onPress={() => setIsChoosing(true)}
          />
        )}
        {!enabled && openCount > 0 && (
          <Button
            kind="danger"
            label={`Delete its ${plural(openCount, 'open submission')}`}
            onPress={deleteOpenWork}
          />
        )}
      </RowGroup>
      {isChoosing && (
        <SubjectSheet course={course} onChoose={setSubject} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}
