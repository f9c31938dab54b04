import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deviceOf } from '../../harness/apiClient';
import { newSubmission } from '../../harness/changes';
import { createTestDatabase } from '../../harness/database';
import { startWithGoogleTasks } from '../../harness/googleTasks';

async function forkBackend(database, { google: { client, endpoints }, ...options }) {
  const json = JSON.stringify({ ...options, database, google: { client, endpoints } });
  const child = fork(new URL('forkedBackend.ts', import.meta.url), [json], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const kill = () => Promise.all([child.kill('SIGKILL'), exited]);
  onTestFinished(kill);
  const [baseURL] = await once(child, 'message');
  return { kill, device: (student) => deviceOf({ baseURL }, student) };
}

test(
  'a backend killed in mid-push finishes after a restart, doubling no task',
  { timeout: 120_000 },
  async () => {
    const database = await createTestDatabase();
    const { backend, tasks, options, aPushingStudent } = await startWithGoogleTasks({ database });
    onTestFinished(() => Promise.all([tasks.stop(), options.google.stop(), database.drop()]));
    const student = await aPushingStudent();
    await backend.stop();

    const first = await forkBackend(database, options);
    const titles = Array.from({ length: 12 }, (_, n) => `Sheet ${n}`);
    tasks.fault = () => (tasks.calls.length === 5 ? 'noReply' : undefined);
    await first.device(student).push(titles.map((title) => newSubmission({ title })));
    await vi.waitUntil(() => student.tasks().length === 5, 30_000);
    await first.kill();

    const device = (await forkBackend(database, options)).device(student);
    const taskIds = async () => (await device.records()).map(({ googleTaskId }) => googleTaskId);
    await vi.waitUntil(async () => (await taskIds()).every(Boolean), 30_000);
    expect(student.tasks().map(({ title }) => title)).toEqual(titles);
    expect(await taskIds()).toEqual(student.tasks().map(({ id }) => id));
  },
);
