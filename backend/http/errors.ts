import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';

function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit.toLocaleString('en');
    return new Refusal(413, 'body_too_large', `body: must be at most ${limit} bytes`);
  }
  if (statusCode < 500) return new Refusal(statusCode, 'invalid_request', error.message);

  request.log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again shortly.');
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, headers, code, message } = asRefusal(error, request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).headers(headers).send({ code, message });
}

export function notFound(): never {
  throw new Refusal(404, 'not_found', 'There is nothing at this address');
}
