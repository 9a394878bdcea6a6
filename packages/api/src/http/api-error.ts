import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.ts';

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An expected failure. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorResponse['details'],
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, details: this.details };
  }
}
