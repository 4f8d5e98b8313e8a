import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBody } from '@bwalo/core/api/errors';
import { PATH_PARAMETER, type Route } from '@bwalo/core/api/route';
import { z } from 'zod';

const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });

function body(schema: z.ZodObject<Record<string, z.ZodType>>) {
  const hasFile = Object.values(schema.shape).some((field) => field.meta()?.format === 'binary');
  return hasFile ? { content: { 'multipart/form-data': { schema } } } : json(schema);
}

function describe({ method, path, summary, access, input, output }: Route): RouteConfig {
  const inPath = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  const fields = (wanted: boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(([name]) => inPath.includes(name) === wanted),
      ),
    );
  const isSignedIn = access !== 'public';
  const headers = isSignedIn ? z.object({ 'Idempotency-Key': z.string().optional() }) : undefined;
  return {
    method,
    path: path.replace(PATH_PARAMETER, '{$1}'),
    summary,
    security: isSignedIn ? [{ accessToken: [] }] : [],
    request: {
      params: fields(true),
      ...(method === 'get' ? { query: fields(false) } : { body: body(fields(false)), headers }),
    },
    responses: {
      200: { description: 'Done', ...json(output) },
      default: { description: 'Refused or failed', ...json(errorBody) },
    },
  };
}

export const openApiDocument = (routes: Route[]): object =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describe(route) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Bwalo', version: '1' } });
