import { Body } from '@nestjs/common';
import type { z } from 'zod';

/** A request body that `schema` validates, and that OpenAPI describes with the more specific `documentedSchema`. */
export function DocumentedBody(schema: z.ZodType, documentedSchema: z.ZodType): ParameterDecorator {
  return Body({
    schema: { '~standard': { ...documentedSchema['~standard'], validate: schema['~standard'].validate } },
  });
}
