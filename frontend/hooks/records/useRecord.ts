import type { EntityName, RecordOf } from '@foredue/core/records/entities';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/records/selectors';

export function useRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  return useAppSelector((state) => selectRecord(state, entity, id));
}
