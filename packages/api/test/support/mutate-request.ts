import { inspect } from 'node:util';
import { createExampleValue } from './example-requests.ts';
import { resolveSchema } from './openapi.ts';

const VALUES_BY_TYPE = { string: 'text', number: 1, boolean: true, array: [[]], object: { key: {} } };

const EXTREME_STRINGS = [
  '',
  ' ',
  `'"; --`,
  '%_\\',
  '(&|!:*',
  '__proto__',
  'constructor',
  '9'.repeat(18),
  '9'.repeat(30),
  '00000000-0000-0000-0000-000000000000',
  'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
];

function isNumeric({ type }) {
  return type === 'number' || type === 'integer';
}

function listOutOfRangeNumbers({ type, minimum, maximum }) {
  return [
    ...(type === 'integer' ? [1.5] : []),
    ...(minimum === undefined ? [] : [minimum - 1, -Number.MAX_VALUE]),
    ...(maximum === undefined ? [] : [maximum + 1, Number.MAX_VALUE]),
  ];
}

/** Values that a field with `schema` must refuse. A URL has only strings, so a parameter has no wrong type. */
export function listInvalidValues(schema, isParameter) {
  const values = ['a\0b', 'x'.repeat(10_000), ...listOutOfRangeNumbers(schema)];
  if (schema.pattern || schema.enum || isNumeric(schema)) values.push('!invalid', '+1e999');
  if (isParameter) return values;

  const ownType = isNumeric(schema) ? 'number' : schema.type;
  for (const [type, value] of Object.entries(VALUES_BY_TYPE)) if (type !== ownType) values.push(value);
  if (!schema.nullable) values.push(null);
  if (schema.type === 'string') values.push('1\ud800');
  if (schema.maxItems) values.push(Array(schema.maxItems + 1).fill(createExampleValue(schema.items)));
  return values;
}

/** Values that a field with `schema` may accept, and that then reach the services and PostgreSQL. */
export function listExtremeValues(schema) {
  if (isNumeric(schema))
    return [0, Number.MIN_VALUE, schema.minimum ?? -Number.MAX_VALUE, schema.maximum ?? Number.MAX_VALUE];
  // NFKC expands U+FDFA to 18 characters.
  if (schema.type === 'string' && !schema.enum)
    return [
      ...EXTREME_STRINGS,
      ...['🎰', '\ufdfa'].map((character) => character.repeat(schema.maxLength ?? 1)),
    ];
  if (schema.type === 'object') return [{}, { constructor: 1 }, { toString: '1' }, { '\0': '\0\ud800' }];
  return schema.type === 'array' ? [[]] : [];
}

/** Yields `{ path, value, result }`, where `result` is `example` with `value` at `path`, for every nested field. */
function* mutateValue(unresolvedSchema, example, listValues) {
  const schema = resolveSchema(unresolvedSchema);
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return yield* mutateValue({ nullable: schema.nullable, ...variants[0] }, example, listValues);
  for (const value of listValues(schema, false)) yield { path: '', value, result: value };

  const children = schema.type === 'array' ? { 0: schema.items } : (schema.properties ?? {});
  for (const [key, child] of Object.entries(children)) {
    for (const { path, value, result } of mutateValue(
      child,
      example[key] ?? createExampleValue(child),
      listValues,
    )) {
      yield {
        path: `.${key}${path}`,
        value,
        result: Object.assign(structuredClone(example), { [key]: result }),
      };
    }
  }
}

function describeMutation(field, value) {
  return `${field} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 1 })}`;
}

/** Returns copies of `request` in which one parameter or body field has one of the values from `listValues`. */
export function mutateRequest(route, request, listValues) {
  const parameterMutations = route.parameters.flatMap(({ name, schema }) =>
    listValues(resolveSchema(schema), true).map((value) => ({
      ...request,
      parameters: { ...request.parameters, [name]: value },
      description: describeMutation(name, value),
    })),
  );
  const bodyMutations = Array.from(
    route.bodySchema ? mutateValue(route.bodySchema, request.body, listValues) : [],
    ({ path, value, result }) => ({
      ...request,
      body: result,
      description: describeMutation(`body${path}`, value),
    }),
  );
  return [...parameterMutations, ...bodyMutations];
}
