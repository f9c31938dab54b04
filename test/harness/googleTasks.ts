import { setTimeout } from 'node:timers/promises';
import { GOOGLE_TASKS_SCOPE } from '@foredue/core/api/googleTasks';
import { startGoogleTasks } from '../../dev/standins/googleTasks/server';
import { startGoogle } from '../../dev/standins/oauth/google';
import { startTestBackend } from './backend';

const TASKS_CONSENT = { scope: GOOGLE_TASKS_SCOPE, access_type: 'offline', prompt: 'consent' };

const BEHIND = `select 1 from records join users on users.id = user_id
  left join google_grants using (user_id)
  where user_id = $1 and submissions_watched and entity = 'submission'
    and (records.revision > pushed_revision or exists (
      select from graphile_worker.jobs where key = 'submissionsChanged:' || user_id))
  limit 1`;

/** A backend with Google Tasks behind it, and a clock that `skip` puts forward. */
export async function startWithGoogleTasks(backendOptions = {}) {
  const logins = [];
  const google = await startGoogle(undefined, logins);
  const tasks = await startGoogleTasks(google);
  let skipped = 0;
  const options = {
    google,
    endpoints: { googleTasks: tasks.endpoint },
    now: () => Date.now() + skipped,
  };
  const backend = await startTestBackend({ ...options, ...backendOptions });

  /** A new student with a Google login of their own, not yet connected. */
  async function aStudent() {
    const login = `login-${logins.length}`;
    logins.push({ id: login, name: login, hint: '' });
    const device = await backend.signIn();
    const account = tasks.account(login);
    const [myTasks, school] = account.lists.values();
    return {
      ...device,
      login,
      account,
      myTasks,
      school,
      connect: async (answer = {}) =>
        device.api.post(
          '/google-tasks',
          await backend.consent('google', { ...TASKS_CONSENT, login, ...answer }),
        ),
      choose: (choices) => device.api.patch('/google-tasks', choices),
      link: async () => (await device.records('googleTasksLink'))[0],
      tasks: (list = myTasks) => [...list.tasks.values()].filter((task) => !task.deleted),
      /** Waits until Google has everything, or pushing has stopped. */
      async pushed() {
        do await setTimeout(20);
        while ((await backend.query(BEHIND, [device.user.id])).length > 0);
      },
    };
  }

  return {
    backend,
    tasks,
    options,
    aStudent,
    /** A student who has push on, and whose first changes have reached Google. */
    async aPushingStudent(changes = [], timeZone?) {
      const student = await aStudent();
      await student.push(changes, timeZone);
      await student.connect();
      await student.choose({ pushEnabled: true });
      await student.pushed();
      tasks.calls.length = 0;
      return student;
    },
    /** The next call with this method goes wrong. */
    failOnce(method, fault) {
      tasks.fault = (called) => {
        if (called !== method) return undefined;
        tasks.fault = () => undefined;
        return fault;
      };
    },
    skip: (ms) => void (skipped += ms),
    async stop() {
      await tasks.stop();
      await backend.stop();
      await google.stop();
    },
  };
}
