import { randomUUID } from 'node:crypto';
import { create } from 'axios';
import { createApi } from '@/services/api/api';
import { countUnsent, entriesIn } from '@/services/database/changeQueue';
import { createDatabase } from '@/services/database/database';
import { adoptTrial, TRIAL_OWNER } from '@/services/database/owners';
import { readShownRecords } from '@/services/database/recordRows';
import { writeEdits } from '@/services/database/writeEdits';
import { syncOnce } from '@/services/sync/syncOnce';
import { openSqlite } from '../fakes/sqlite';

export class Killed extends Error {}

/** The app's own store and sync code on real SQLite, with a clock and a line of its own. */
export function createDevice(server, now = () => Date.now()) {
  const sqlite = openSqlite();
  const line = server.connect();
  let callsLeft = Infinity;
  let session;

  const mortal =
    (call) =>
    (...args) =>
      callsLeft-- > 0 ? sqlite[call](...args) : Promise.reject(new Killed());
  const open = () =>
    createDatabase(async () => ({
      execAsync: mortal('execAsync'),
      runAsync: mortal('runAsync'),
      getAllAsync: mortal('getAllAsync'),
    }));
  let database = open();

  const owner = () => session?.user.id ?? TRIAL_OWNER;
  const replica = () => ({ database, owner: owner(), now, newId: randomUUID });

  const device = {
    line,
    db: sqlite.db,
    async signIn(signedIn) {
      session = signedIn;
      await database.write((sql) => adoptTrial(sql, owner()));
    },
    save: (edits) => writeEdits(replica(), edits),
    edit: (id, fields, entity = 'submission') => writeEdits(replica(), [{ entity, id, fields }]),
    async add(title, id = randomUUID()) {
      await device.edit(id, { title, status: 'open', source: 'manual' });
      return id;
    },
    sync: () =>
      syncOnce({
        ...replica(),
        api: createApi(create({ adapter: (request) => line.adapter(request) }), session.token),
        onRecords() {},
      }),
    async records(entity = 'submission') {
      const eras = ['current', 'past'].map((era) =>
        database.read((sql) => readShownRecords(sql, owner(), era)),
      );
      return (await Promise.all(eras)).flatMap((records) => records[entity] ?? []);
    },
    titles: async () =>
      (await device.records())
        .filter(({ deleted }) => !deleted)
        .map(({ title }) => title)
        .sort(),
    queue: (state = 'queued') => database.read((sql) => entriesIn(sql, owner(), state)),
    unsent: () => database.read((sql) => countUnsent(sql, owner())),

    /** The app dies after this many more database calls, and can then make none, not even a rollback. */
    killAfter: (calls) => (callsLeft = calls),
    restart() {
      // SQLite does this from its journal when a file is opened again.
      if (sqlite.db.inTransaction) sqlite.db.exec('ROLLBACK');
      callsLeft = Infinity;
      database = open();
    },
  };
  return device;
}
