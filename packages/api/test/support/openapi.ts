import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync('openapi.json', 'utf8'));

/** Replaces `$ref` and `allOf` at the top level of `schema` with their content. */
export function resolveSchema({ $ref, allOf = [], ...schema }) {
  const parts = $ref ? [document.components.schemas[$ref.split('/').at(-1)]] : allOf;
  return Object.assign({}, ...parts.map(resolveSchema), schema);
}

export const ROUTES = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method,
    path,
    operationId: operation.operationId,
    level: operation['x-access-level'],
    parameters: operation.parameters ?? [],
    contentType: Object.keys(operation.requestBody?.content ?? {})[0],
    bodySchema: operation.requestBody?.content['application/json']?.schema,
  })),
);

/** Repeats a route whose body is a union once per member of the union. */
export const ROUTE_VARIANTS = ROUTES.flatMap((route) => {
  const variants = route.bodySchema && resolveSchema(route.bodySchema).oneOf;
  return variants?.map((bodySchema) => ({ ...route, bodySchema })) ?? route;
});
