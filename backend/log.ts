import { pino, type DestinationStream, type Logger } from 'pino';

/** Messages are left out: those of SQL, mail and HTTP clients quote tokens and students' text. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

export function createLog(destination: DestinationStream): Logger {
  return pino(
    {
      serializers: { err: describeError },
      hooks: {
        // Left alone, pino and Fastify would make an error's message the line's own.
        logMethod([details, ...rest], write) {
          const { err } =
            details instanceof Error ? { err: details } : (details as { err?: Error });
          const quotesError = err && (rest[0] === undefined || rest[0] === err.message);
          write.apply(this, quotesError ? [{ err }, 'error'] : [details, ...rest]);
        },
      },
    },
    destination,
  );
}
