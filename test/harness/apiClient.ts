import axios from 'axios';

/** An axios client that answers with any status rather than throwing, and follows no redirect. */
export function apiClient(config, token?) {
  return axios.create({
    ...config,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
}

/** A signed-in device. `records(entity)` pulls everything that the account holds of that kind. */
export function deviceOf(config, { token, user }) {
  const api = apiClient(config, token);

  async function pull(since = 0) {
    const { data, status } = await api.get('/sync', { params: { since } });
    if (status !== 200) throw new Error(`The pull was answered with ${status} ${data.code}`);
    const rest = data.hasMore ? await pull(data.cursor) : { changes: [], cursor: data.cursor };
    return { changes: [...data.changes, ...rest.changes], cursor: rest.cursor };
  }

  return {
    token,
    user,
    api,
    pull,
    push: (changes, timeZone?) => api.post('/sync', { changes, timeZone }),
    records: async (entity = 'submission') =>
      (await pull()).changes
        .filter((change) => change.entity === entity)
        .map(({ payload }) => payload),
  };
}
