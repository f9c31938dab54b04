import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const BACKEND = fileURLToPath(new URL('../../backend/', import.meta.url));

export const buildBackend = () => void execSync('npm run build', { cwd: BACKEND, stdio: 'pipe' });

/** The production bundle in a process of its own. Rejects with what it printed if it won't start. */
export async function startBackendProcess(env) {
  // Run from elsewhere, so that it does not read the developer's .env.
  const child = spawn(process.execPath, ['--enable-source-maps', `${BACKEND}dist/main.js`], {
    env,
    cwd: tmpdir(),
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  const complaint = text(child.stderr);
  const url = env.PUBLIC_URL;

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(await complaint);
    await setTimeout(50);
  }

  return {
    url,
    pid: child.pid,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
