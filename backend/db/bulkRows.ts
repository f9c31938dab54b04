// Many rows go into one statement as a parameter for each column, with a line for each row.
// PostgreSQL splits lines far faster than it takes JSON apart or unescapes an array.

/** The SQL of a table read from the parameters that start at this number. */
export function rowsFrom(firstParameter: number, types: string[]): string {
  const columns = types.map(
    (type, index) => `string_to_array($${firstParameter + index}, E'\\n')::${type}[]`,
  );
  return `unnest(${columns.join(', ')})`;
}

/** The parameters for `rowsFrom`. No value may hold a line break. */
export function columnsOf(rows: (string | number | boolean)[][], width: number): string[] {
  return Array.from({ length: width }, (_, column) => rows.map((row) => row[column]).join('\n'));
}
