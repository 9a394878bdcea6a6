import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardInputPrompt } from './DiscardInputPrompt';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

const BODY_STYLE = { gap: 12, paddingHorizontal: 16, paddingVertical: 8 };
const INITIAL_HEIGHTS = { header: 56, body: 0, footer: 0 };

export type BottomSheetProps = {
  title: string;
  /** Shown between the title and the close button. */
  headerAccessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /**
   * Disables closing by a drag or a backdrop press. Android's back button and the close button ask for confirmation.
   */
  hasUnsavedInput?: boolean;
  /** Fills the window and adds no scroll view, for children that hold a virtualised List. */
  hasList?: boolean;
};

/**
 * The sheet is open while this component is mounted. `children` render in a portal, so they receive only the
 * navigation and i18n contexts of the screen.
 */
export function BottomSheet({
  title,
  headerAccessory,
  onClose,
  children,
  footer,
  hasUnsavedInput = false,
  hasList = false,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [heights, setHeights] = useState(INITIAL_HEIGHTS);

  function setHeight(part: keyof typeof heights, height: number): void {
    setHeights((current) => ({ ...current, [part]: Math.ceil(height) }));
  }

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <SheetModal
      height={hasList ? '100%' : heights.header + heights.body + heights.footer}
      isDismissible={!hasUnsavedInput}
      onRequestClose={requestClose}
    >
      <View onLayout={({ nativeEvent }) => setHeight('header', nativeEvent.layout.height)} className="pt-2">
        <View className="h-1 w-9 self-center rounded-full bg-textTertiary/50" />
        <View className="flex-row items-center gap-2 pl-4 pr-2">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          {headerAccessory}
          <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
        </View>
      </View>
      {hasList ? (
        <View className="flex-1">{children}</View>
      ) : (
        <FormScrollView
          contentContainerStyle={BODY_STYLE}
          onContentSizeChange={(_, height) => setHeight('body', height)}
        >
          {children}
        </FormScrollView>
      )}
      <View
        onLayout={({ nativeEvent }) => setHeight('footer', nativeEvent.layout.height)}
        className="gap-2 px-4 pt-1"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        {isConfirmingDiscard ? (
          <DiscardInputPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
        ) : (
          footer
        )}
      </View>
    </SheetModal>
  );
}
