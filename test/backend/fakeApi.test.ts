import axios from 'axios';
import { expect, test } from 'vitest';
import { createFakeApi } from '../fakes/fakeApi';
import { newSubmission } from '../harness/changes';

test.each([
  [{ fail: 'offline' }, { code: 'ERR_NETWORK' }, 0],
  [{ fail: 503 }, { response: { status: 503, data: { code: 'server_error' } } }, 0],
  [{ loseReply: true }, { code: 'ERR_NETWORK' }, 1],
  [{ delayMs: 60_000 }, { code: 'ECONNABORTED' }, 1],
])('the fake API under %o', async (switches, error, storedCount) => {
  const fake = Object.assign(createFakeApi(), switches);
  const { token, user } = fake.signIn('ada@school.example');
  const config = {
    adapter: fake.adapter,
    timeout: 5,
    headers: { Authorization: `Bearer ${token}` },
  };

  await expect(axios.post('/sync', { changes: [newSubmission()] }, config)).rejects.toMatchObject(
    error,
  );
  expect(fake.recordsOf(user.id)).toHaveLength(storedCount);
});
