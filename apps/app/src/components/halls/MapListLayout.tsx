import Panel from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IsInSheetContext, SheetBackground } from '@/components/ui';

/** Leaves the search bar visible above the expanded list. */
const TOP_INSET = 64;
const SNAP_POINTS = ['57%', '100%'];
const DRAG_THRESHOLDS = [-8, 8] satisfies [number, number];

type MapListLayoutProps = { map: ReactNode; header: ReactNode; children: ReactNode };

/** A map above a list. The list covers the map when it is dragged up, and while the keyboard is open. */
export function MapListLayout({ map, header, children }: MapListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const panelRef = useRef<Panel>(null);
  const panelIndex = useSharedValue(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // The library does not call onChange when a drag ends exactly on a snap point, as every drag past the top does.
  useAnimatedReaction(
    () => panelIndex.get() > 0.5,
    (isAboveMiddle, wasAboveMiddle) => {
      if (isAboveMiddle !== wasAboveMiddle) scheduleOnRN(setIsExpanded, isAboveMiddle);
    },
  );

  useEffect(() => {
    if (!isExpanded) Keyboard.dismiss();
  }, [isExpanded]);

  return (
    <>
      <View className="h-[47%]">{map}</View>
      <Panel
        ref={panelRef}
        index={isKeyboardVisible ? 1 : 0}
        animatedIndex={panelIndex}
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
      >
        <View className="mt-px flex-1 rounded-t-3xl bg-surface">
          <Pressable
            role="button"
            aria-label={t(isExpanded ? 'halls.collapseList' : 'halls.expandList')}
            onPress={() => panelRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            className="-mb-6 h-11 w-14 items-center self-center pt-2 active:opacity-60"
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
