import { constants } from 'node:zlib';
import { array, boolean, number, object, string } from 'yup';
import { ENTITY_NAMES } from '@foredue/core/records/entities';
import { text, wholeNumber } from '@foredue/core/records/fields';
import { MAX_CHANGES_PER_PUSH } from '@foredue/core/sync/protocol';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { pull } from '../services/sync/pull';
import { createPush } from '../services/sync/push';

/** Room for a full batch of the longest records, in any script. */
const PUSH_BODY_LIMIT = 8 * 1024 * 1024;

// Records repeat their field names, so the lightest levels already shrink them sevenfold.
const QUICK_COMPRESSION = {
  zlibOptions: { level: 1, chunkSize: 128 * 1024 },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 128 * 1024 },
};

const pushBody = object({
  // Each change is checked later, so that a bad one is rejected alone.
  changes: array()
    .strict()
    .required()
    .max(MAX_CHANGES_PER_PUSH, 'must hold at most ${max} changes'),
  timeZone: text('Time zone', 100),
});

const rejection = object({
  id: string().required(),
  code: string().required(),
  message: string().required(),
});

const pulledRecord = object({
  entity: string().required().oneOf(ENTITY_NAMES),
  entityId: string().required(),
  op: string().required().oneOf(['upsert', 'delete']),
  payload: object().required(),
});

export function syncRoutes(api: Api, context: Context): void {
  const push = createPush(context);

  api.post(
    '/sync',
    {
      bodyLimit: PUSH_BODY_LIMIT,
      schema: {
        summary: 'Apply a device’s changes',
        description:
          'A change is `{id, entity, entityId, op, payload}`. Its payload holds the changed fields and `updatedAt`.',
        body: pushBody,
        response: { 200: object({ rejected: array(rejection).required() }) },
      },
    },
    ({ account, body }) => push(account, body.changes, body.timeZone),
  );

  api.get(
    '/sync',
    {
      compress: QUICK_COMPRESSION,
      schema: {
        summary: 'Read the records written after a cursor',
        querystring: object({
          since: wholeNumber('Cursor', 0, Number.MAX_SAFE_INTEGER).default(0),
        }),
        response: {
          200: object({
            changes: array(pulledRecord).required(),
            cursor: number().required(),
            hasMore: boolean().required(),
          }),
        },
      },
    },
    ({ account, query }, reply) => {
      reply.type('application/json; charset=utf-8');
      return pull(context, account, query.since);
    },
  );
}
