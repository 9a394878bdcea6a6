import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

export const openSheetIdsStore = createStore<string[]>(() => []);

/** True inside a sheet, where scroll views and text inputs must use the components of @gorhom/bottom-sheet. */
export const IsInSheetContext = createContext(false);

type SheetProviderProps = { children: ReactNode };

/** Draws every BottomSheet above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const hasOpenSheet = useStore(openSheetIdsStore, (sheetIds) => sheetIds.length > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
