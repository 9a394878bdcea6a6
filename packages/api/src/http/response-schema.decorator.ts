import { applyDecorators, HttpCode } from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Declares a route's success response once, for serialisation and for OpenAPI. */
export function ResponseSchema(schema: z.ZodType, status = 200, documentedSchema = schema): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    RouteSchema({ response: { [status]: schema } }),
    ApiResponse({ status, standardSchema: documentedSchema }),
  );
}

/** Validates a response and removes unknown fields. Nest's serialiser would add an RxJS chain to every request. */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
};
