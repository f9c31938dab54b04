import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind the calls that the app makes of expo-sqlite. */
export function openSqlite(path = ':memory:') {
  const db = new sqlite.Database(path);
  return {
    db,
    execAsync: async (source) => db.exec(source),
    runAsync: async (source, parameters) => db.run(source, parameters),
    getAllAsync: async (source, parameters) => db.all(source, parameters),
  };
}
