import { applyDecorators, HttpCode, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

/** Declares a route's success response once, for serialisation and for OpenAPI. Unknown fields are removed. */
export function ResponseSchema(schema: z.ZodType, status = 200): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status, standardSchema: schema }),
  );
}
