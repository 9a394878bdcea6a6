import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Replaces the library's background, which screen readers announce in English. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-3xl border border-b-0 border-border bg-surface" />;
}
