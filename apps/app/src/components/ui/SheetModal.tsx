import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SheetBackground } from './SheetBackground';
import { IsInSheetContext, openSheetIdsStore } from './SheetProvider';

const TOP_MARGIN = 16;
const ANIMATION = { duration: 220 };

/** The vertical distance in points that starts a drag. A smaller movement on a keypad key is still a press. */
const DRAG_THRESHOLDS = [-12, 12] satisfies [number, number];

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.7,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

type SheetContentProps = { sheetId: string; onRequestClose: () => void; children: ReactNode };

/** Stays rendered during the exit animation. It ignores presses then, because `sheetId` is no longer open. */
function SheetContent({ sheetId, onRequestClose, children }: SheetContentProps): ReactElement {
  const isOpen = useStore(openSheetIdsStore, (sheetIds) => sheetIds.includes(sheetId));
  const isTopmost = useStore(openSheetIdsStore, (sheetIds) => sheetIds.at(-1) === sheetId);
  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onRequestClose}
      style={{ flex: 1, pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

type SheetModalProps = {
  /** The library clamps this to the available window height. */
  height: number | '100%';
  /** Allows closing by a drag or a press on the backdrop. */
  isDismissible: boolean;
  onRequestClose: () => void;
  children: ReactNode;
};

/** The sheet is open while this component is mounted. The library runs the exit animation after the unmount. */
export function SheetModal({
  height,
  isDismissible,
  onRequestClose,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const [dismissalCount, setDismissalCount] = useState(0);
  // The library renders the content in SheetProvider, outside the screen's contexts.
  const navigation = use(NavigationContext);
  const { i18n } = useTranslation();

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    openSheetIdsStore.setState((sheetIds) => [...sheetIds, sheetId], true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      openSheetIdsStore.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
    };
  }, [sheetId]);

  // Presents the sheet on mount, and again after a dismissal if onRequestClose did not unmount it.
  useEffect(() => modalRef.current?.present(), [dismissalCount]);

  function handleDismiss(): void {
    // The library also calls onDismiss after an unmount. onRequestClose could then close a sheet that opened since.
    if (!openSheetIdsStore.getState().includes(sheetId)) return;
    onRequestClose();
    setDismissalCount((count) => count + 1);
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      snapPoints={[height]}
      enableDynamicSizing={false}
      topInset={insets.top + TOP_MARGIN}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      activeOffsetY={DRAG_THRESHOLDS}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={isDismissible ? ClosingBackdrop : InertBackdrop}
      onDismiss={handleDismiss}
    >
      <NavigationContext value={navigation}>
        <I18nextProvider i18n={i18n}>
          <SheetContent sheetId={sheetId} onRequestClose={onRequestClose}>
            {children}
          </SheetContent>
        </I18nextProvider>
      </NavigationContext>
    </BottomSheetModal>
  );
}
