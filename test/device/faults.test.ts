import { expect, test } from 'vitest';
import { createFakeApi } from '../fakes/fakeApi';
import { createDevice, Killed } from './device';

/** Kills the app after each database call of the work in turn, and checks what a restart finds. */
async function killAtEveryPoint({ prepare = () => {}, work, check }) {
  for (let calls = 0, finished = false; !finished; calls += 1) {
    const server = createFakeApi();
    const account = server.signIn('maya@school.example');
    const world = { server, account, device: createDevice(server) };
    await prepare(world);
    world.device.killAfter(calls);
    finished = await work(world).then(
      () => true,
      (error) => (error instanceof Killed ? false : Promise.reject(error)),
    );
    expect(finished && calls === 0).toBe(false);
    world.device.restart();
    await check({ ...world, finished });
  }
}

test('closed in mid-write, an edit and its pending change are both there or both not', () =>
  killAtEveryPoint({
    prepare: ({ device }) => device.add('Before'),
    work: ({ device }) => device.add('During'),
    async check({ device, finished }) {
      expect(await device.titles()).toEqual(finished ? ['Before', 'During'] : ['Before']);
      expect(await device.unsent()).toBe(finished ? 2 : 1);
    },
  }));

test('closed in mid-migration, the database opens at the next launch', () =>
  killAtEveryPoint({
    work: ({ device }) => device.titles(),
    async check({ device }) {
      await device.add('After');
      expect(await device.titles()).toEqual(['After']);
    },
  }));

test('closed in mid-upgrade, every trial record reaches the account once', () => {
  const upgrade = async ({ device, account }) => {
    await device.signIn(account);
    await device.sync();
  };
  return killAtEveryPoint({
    prepare: ({ device }) => Promise.all([...'ABC'].map((title) => device.add(title))),
    work: upgrade,
    async check({ device, server, account }) {
      await upgrade({ device, account });
      expect(await device.titles()).toEqual([...'ABC']);
      expect(server.recordsOf(account.user.id)).toHaveLength(3);
    },
  });
});

test('with storage full, a write fails whole and the next one works once there is room', async () => {
  const device = createDevice(createFakeApi());
  const essay = await device.add('Essay');
  const notes = 'あ'.repeat(2000);
  device.db.exec(`PRAGMA max_page_count = ${device.db.get('PRAGMA page_count').page_count}`);

  await expect(device.edit(essay, { notes })).rejects.toThrow('full');
  expect(await device.records()).toMatchObject([{ title: 'Essay', notes: null }]);
  expect(await device.queue()).toHaveLength(1);

  device.db.exec('PRAGMA max_page_count = 1000');
  await device.edit(essay, { notes });
  expect(await device.records()).toMatchObject([{ notes }]);
});

test('a database from a newer release is left untouched', async () => {
  const device = createDevice(createFakeApi());
  device.db.exec('PRAGMA user_version = 99');
  await expect(device.titles()).rejects.toThrow('newer Foredue');
  expect(device.db.all('SELECT name FROM sqlite_schema')).toEqual([]);
});
