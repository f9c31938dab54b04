/** Works something out once for each version of a record. Records never change in place. */
export function perRecord<Record extends object, Value extends object>(
  derive: (record: Record) => Value,
): (record: Record) => Value {
  const known = new WeakMap<Record, Value>();
  return (record) => {
    let value = known.get(record);
    if (!value) known.set(record, (value = derive(record)));
    return value;
  };
}
