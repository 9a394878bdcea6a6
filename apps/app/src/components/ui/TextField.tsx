import { clsx } from 'clsx';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { useAutoFocus } from '@/hooks/use-auto-focus';
import { MAX_FONT_SCALE, Text } from './Text';

export const TEXT_INPUT_DEFAULTS: TextInputProps = {
  placeholderTextColor: COLORS.textTertiary,
  selectionColor: COLORS.primary,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  isFigure?: boolean;
  /** Controls shown beside the input. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  isFigure = false,
  accessory,
  className,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useAutoFocus(inputRef, props);
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <TextInput
          {...TEXT_INPUT_DEFAULTS}
          ref={inputRef}
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx(
            'flex-1 rounded-control border bg-surfaceRaised px-3 py-2.5 text-textPrimary',
            accessory ? 'min-w-[72px]' : 'min-w-0',
            isFigure ? 'font-mono text-[17px] font-semibold' : 'font-sans text-[15px]',
            props.multiline ? 'min-h-24' : 'min-h-12',
            error ? 'border-error' : 'border-border focus:border-primary',
          )}
          {...props}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
