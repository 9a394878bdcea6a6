import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from './TextInput';

type MessageInputProps = TextInputProps & { hasError?: boolean };

/** The growing input beside a send button. Its accessible name defaults to `placeholder`. */
export function MessageInput({ hasError = false, ...props }: MessageInputProps): ReactElement {
  return (
    <TextInput
      multiline
      aria-label={props.placeholder}
      className={clsx(
        'max-h-28 min-h-11 min-w-0 flex-1 rounded-[22px] border bg-surfaceRaised px-4 py-2.5 font-sans text-[15px] text-textPrimary',
        props.value === '' && 'h-11',
        hasError ? 'border-error' : 'border-border focus:border-secondary',
      )}
      {...props}
    />
  );
}
