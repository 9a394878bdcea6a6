import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactElement, type Ref } from 'react';
import { IsInSheetContext } from './SheetProvider';

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualised list that works on a screen and in a sheet. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const isInSheet = use(IsInSheetContext);
  const renderSheetScrollView = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={isInSheet ? renderSheetScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
