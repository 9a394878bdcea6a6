import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { use, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { IsInSheetContext } from './SheetProvider';
import { MAX_FONT_SCALE } from './Text';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

const DEFAULT_PROPS: TextInputProps = {
  placeholderTextColor: COLORS.textTertiary,
  selectionColor: COLORS.primary,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

const StyledSheetInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ComponentType<TextInputProps>;

/**
 * A sheet's content renders in a portal, so it receives a new `value` one render late. Rendering the old `value`
 * would move the cursor and end an IME composition, so local state holds the typed text until `value` changes.
 */
function SheetTextInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const [typed, setTyped] = useState({ text: value, previousValue: value });
  if (typed.previousValue !== value) setTyped({ text: value, previousValue: value });

  function changeText(text: string): void {
    setTyped({ text, previousValue: value });
    onChangeText?.(text);
  }

  return <StyledSheetInput {...props} value={typed.text} onChangeText={changeText} />;
}

/** A text input with the app's colours, which works on a screen and in a sheet. */
export function TextInput(props: TextInputProps): ReactElement {
  const isInSheet = use(IsInSheetContext);
  return isInSheet ? (
    <SheetTextInput {...DEFAULT_PROPS} {...props} />
  ) : (
    <NativeTextInput {...DEFAULT_PROPS} {...props} />
  );
}
