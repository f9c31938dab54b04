import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

interface Expo {
  url: string;
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(250);
}

export function startExpo(port: number, apiPort: number, isForPhone: boolean): Expo {
  const args = ['start', '--port', String(port), isForPhone ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL('..', import.meta.url),
    // Only with the terminal does Expo show a phone its QR code.
    stdio: isForPhone ? 'inherit' : ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...(!isForPhone && { EXPO_UNSTABLE_HEADLESS: '1' }),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  process.once('exit', () => child.kill());

  const url = `http://localhost:${port}`;
  if (child.stdout) {
    // Expo's own address has no API behind it, so the line that offers it is left out.
    createInterface(child.stdout).on('line', (line) => {
      if (!line.includes('Waiting on')) console.log(line);
    });
  }

  const exited = once(child, 'exit');
  return {
    url,
    exited,
    ready: untilAnswering(`${url}/status`),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
