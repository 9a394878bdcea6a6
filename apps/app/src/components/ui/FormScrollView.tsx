import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, type FocusEvent, type HostInstance, type ScrollViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { IsInSheetContext } from './SheetProvider';

/** Leaves room for a field's error message. */
const FIELD_MARGIN = 32;

export type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

type FocusedField = { field: HostInstance; viewport: HostInstance };

function scrollToField(scrollView: ScrollView, { field, viewport }: FocusedField): void {
  const fieldRect = field.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const hiddenHeight = fieldRect.bottom + FIELD_MARGIN - viewportRect.bottom;
  const distance = Math.min(hiddenHeight, fieldRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/**
 * Scrolls the focused field into view when the keyboard opens. Screen and BottomSheet already shrink the viewport by
 * the keyboard height, so KeyboardAwareScrollView would apply that height twice.
 */
export function FormScrollView({ ref, children, ...props }: FormScrollViewProps): ReactElement {
  const isInSheet = use(IsInSheetContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const focusRef = useRef<FocusedField>(undefined);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current && focusRef.current) scrollToField(scrollViewRef.current, focusRef.current);
    });
    return () => subscription.remove();
  }, []);

  function recordFocus(event: FocusEvent): void {
    focusRef.current = { field: event.target, viewport: event.currentTarget };
  }

  function clearFocus(): void {
    focusRef.current = undefined;
  }

  const scrollProps = {
    ref: scrollViewRef,
    keyboardShouldPersistTaps: 'handled' as const,
    onFocus: recordFocus,
    onBlur: clearFocus,
    ...props,
  };
  return isInSheet ? (
    <BottomSheetScrollView {...scrollProps}>{children}</BottomSheetScrollView>
  ) : (
    <ScrollView {...scrollProps}>{children}</ScrollView>
  );
}
