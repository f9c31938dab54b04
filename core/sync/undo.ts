import { withDefaults } from '../records/defaults';
import { entities, type EntityName, type RecordOf } from '../records/entities';
import { deletion, type Edit } from './edit';
import type { Change } from './protocol';

/** The edit that takes a change back, given the record as it was before. */
export function undoOf(change: Change, before: RecordOf<EntityName> | undefined): Edit {
  const { entity, entityId: id } = change;
  if (!before && !entities[entity].onlyId) return deletion(entity, id);

  const previous = Object.entries<unknown>({ ...(before ?? withDefaults(entity, id)) });
  const touched = previous.filter(
    ([field]) => field in change.payload && field !== 'updatedAt' && field !== 'createdAt',
  );
  return { entity, id, fields: Object.fromEntries(touched) };
}
