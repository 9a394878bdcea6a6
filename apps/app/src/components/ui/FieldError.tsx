import type { ReactElement } from 'react';
import { Text } from './Text';

type FieldErrorProps = { message: string | undefined };

/** The validation error below a form field. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}
