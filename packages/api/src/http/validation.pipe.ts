import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.ts';

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: ([issue]) => {
    const field = issue.path?.map(String).join('.') || 'request';
    return new ApiError('validation_failed', `${field}: ${issue.message}`, { field });
  },
});
