import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  isNumeric?: boolean;
  /** Controls shown beside the input. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  error,
  isNumeric = false,
  accessory,
  className,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <TextInput
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx(
            'flex-1 rounded-control border bg-surfaceRaised px-3 py-2.5 text-textPrimary',
            accessory ? 'min-w-[72px]' : 'min-w-0',
            isNumeric ? 'font-mono text-[17px] font-semibold' : 'font-sans text-[15px]',
            props.multiline ? 'min-h-24' : 'min-h-12',
            error ? 'border-error' : 'border-border focus:border-primary',
          )}
          {...props}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}
