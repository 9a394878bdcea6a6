import Panel from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IsInSheetContext, SheetBackground } from '@/components/ui';

/** Leaves the search bar visible above the expanded list. */
const TOP_INSET = 64;
const SNAP_POINTS = ['57%', '100%'];
const DRAG_THRESHOLDS = [-8, 8] satisfies [number, number];

type MapListLayoutProps = { map: ReactNode; header: ReactNode; children: ReactNode };

/** A map above a list. The list covers the map when it is dragged up, and while the keyboard is open. */
export function MapListLayout({ map, header, children }: MapListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isExpanded = isKeyboardVisible || isExpandedByUser;

  function setExpanded(shouldExpand: boolean): void {
    if (shouldExpand === isExpanded) return;
    Keyboard.dismiss();
    setIsExpandedByUser(shouldExpand);
  }

  return (
    <>
      <View className="h-[47%]">{map}</View>
      <Panel
        index={isExpanded ? 1 : 0}
        snapPoints={SNAP_POINTS}
        topInset={TOP_INSET}
        enableDynamicSizing={false}
        animateOnMount={false}
        activeOffsetY={DRAG_THRESHOLDS}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onChange={(index) => setExpanded(index === 1)}
      >
        <View className="mt-px flex-1 rounded-t-3xl bg-surface">
          <Pressable
            role="button"
            aria-label={t(isExpanded ? 'halls.collapseList' : 'halls.expandList')}
            onPress={() => setExpanded(!isExpanded)}
            className="z-10 -mb-6 h-11 w-14 items-center self-center pt-2 active:opacity-60"
          >
            <View className="h-1 w-9 rounded-full bg-textTertiary/50" />
          </Pressable>
          {header}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </Panel>
    </>
  );
}
