import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import { MINUTE } from '@foredue/core/time/units';
import type { Context } from '../context';
import { limitRate } from '../services/rateLimit';

// A whole school can sit behind one address, and sign in during the same lesson.
const CALLS_PER_IP = { name: 'sign-in-calls', max: 6000, windowMs: 15 * MINUTE };

export const SIGNED_IN = {
  200: object({
    token: string().required(),
    user: object({
      id: string().required(),
      authMethod: string().required().oneOf(['email', 'google', 'twitter']),
      email: string().nullable(),
      createdAt: string().required(),
    }).required(),
  }),
};

interface SignInRoute {
  config: { public: true };
  onRequest: (request: Pick<FastifyRequest, 'ip'>) => Promise<void>;
}

/** The options of a route that anyone may call, though not without end. */
export function signInRoute(context: Context): SignInRoute {
  return { config: { public: true }, onRequest: ({ ip }) => limitRate(context, CALLS_PER_IP, ip) };
}
