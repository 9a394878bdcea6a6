import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardInputPrompt } from './DiscardInputPrompt';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetOverlay } from './SheetOverlay';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const ENTRY_OFFSET = 60;
const ENTRY_DURATION_MS = 180;

type BottomSheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Disables the backdrop, and asks before Back or the close button discards typed input. */
  hasUnsavedInput?: boolean;
};

/** Open while mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  hasUnsavedInput = false,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offset]);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footerContent = isConfirmingDiscard ? (
    <DiscardInputPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );

  return (
    <SheetOverlay onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
      >
        <Pressable
          aria-hidden
          focusable={false}
          disabled={hasUnsavedInput}
          onPress={onClose}
          className="absolute inset-0 bg-scrim/70"
        />
        <Animated.View style={[{ flexShrink: 1 }, entryStyle]}>
          <View
            className="shrink rounded-t-3xl border border-b-0 border-border bg-surface"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <View className="flex-row items-center gap-2 pl-4 pr-2 pt-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </View>
            <FormScrollView className="grow-0" contentContainerClassName="gap-3 px-4 py-2">
              {children}
            </FormScrollView>
            {footerContent && <View className="gap-2 px-4 pt-2">{footerContent}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </SheetOverlay>
  );
}
