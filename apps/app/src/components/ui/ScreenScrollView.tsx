import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A screen's scrolling body, with the standard gutter and gap. Lists that grow use FlashList instead. */
export function ScreenScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-4 pb-4 pt-1"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
