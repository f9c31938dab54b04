import { object } from 'yup';
import { changedFields } from '../records/changedFields';
import { classSlotEntity, type ClassSlot } from '../records/classSlot';
import { withDefaults } from '../records/defaults';
import type { FieldsOf } from '../records/entity';
import { formRule } from '../records/formRule';
import { isSameSubject } from '../subjects/subjectKey';
import { deletion, type Edit } from '../sync/edit';
import { nullIfBlank } from '../text/blank';
import { occupantOf, twinsOf } from './grid';
import type { Timetable } from './timetable';

/** A class as its form holds it. */
export type ClassDraft = Omit<FieldsOf<typeof classSlotEntity>, 'archived'>;

const { fields } = classSlotEntity;
const rule = formRule<ClassDraft>;

export const classSchema = object({
  ...fields,
  subject: fields.subject.trim(),
  endTime: fields.endTime
    .test(rule('Give both a start and an end', ({ startTime, endTime }) => !startTime === !endTime))
    .test(
      rule(
        'The end must be after the start',
        ({ startTime, endTime }) => !startTime || !endTime || endTime > startTime,
      ),
    ),
}).omit(['archived']);

export function classDraftOf(slot: ClassDraft): ClassDraft {
  const { subject, room, teacherLabel, color, weekday, period, week, startTime, endTime } = slot;
  return {
    subject,
    room: nullIfBlank(room),
    teacherLabel: nullIfBlank(teacherLabel),
    color,
    weekday,
    period,
    week,
    startTime,
    endTime,
  };
}

/** A class for an empty cell. It meets every week unless the other week has the cell taken. */
export function newClassDraft(
  timetable: Timetable,
  { weekday = 1, period = 1, week }: Partial<Pick<ClassSlot, 'weekday' | 'period' | 'week'>>,
  palette: readonly string[],
): ClassDraft {
  const used = timetable.classes.filter(({ archived }) => !archived).map(({ color }) => color);
  const color = palette.find((candidate) => !used.includes(candidate)) ?? palette[0];
  const slot = withDefaults('classSlot', '', { subject: '', color, weekday, period });
  return classDraftOf({ ...slot, week: (occupantOf(timetable, slot) && week) ?? null });
}

function deleteTwins(timetable: Timetable, id: string): Edit[] {
  const slot = timetable.classes.find((candidate) => candidate.id === id);
  return slot ? twinsOf(timetable, slot).map((twin) => deletion('classSlot', twin.id)) : [];
}

/** A subject has one colour, so its other classes take this one's. */
export function saveClass(
  timetable: Timetable,
  id: string,
  opened: ClassDraft | undefined,
  saved: ClassDraft,
): Edit[] {
  const recoloured = timetable.classes
    .filter(
      (slot) => slot.id !== id && !slot.archived && isSameSubject(slot.subject, saved.subject),
    )
    .map((slot): Edit => ({ entity: 'classSlot', id: slot.id, fields: { color: saved.color } }));
  return [
    ...recoloured,
    ...deleteTwins(timetable, id),
    { entity: 'classSlot', id, fields: changedFields(opened, classDraftOf(saved)) },
  ];
}

export function deleteClass(timetable: Timetable, id: string): Edit[] {
  return [...deleteTwins(timetable, id), deletion('classSlot', id)];
}
