import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance } from 'fastify';
import { isSchema, object, string, type AnySchema } from 'yup';

export const NO_CONTENT = { 204: { type: 'null' } };

const errorReply = object({ code: string().required(), message: string().required() });

function withJsonSchemas(parts: object): object {
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [
      name,
      isSchema(part) ? convertSchema(part as AnySchema) : part,
    ]),
  );
}

const describeRoute: SwaggerTransform = ({ schema = {}, url, route }) => ({
  url,
  schema: {
    ...withJsonSchemas(schema),
    response: withJsonSchemas({ ...(schema.response ?? { 200: {} }), default: errorReply }),
    security: route.config?.public ? [] : [{ session: [] }],
  },
});

/** Describes the routes that are added after it, at `/openapi.json`. */
export async function serveOpenApi(scope: FastifyInstance): Promise<void> {
  await scope.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Foredue', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  scope.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    scope.swagger(),
  );
}
