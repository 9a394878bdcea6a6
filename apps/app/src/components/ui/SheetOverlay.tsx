import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type SheetOverlayProps = { children: ReactNode; onRequestClose: () => void };

/**
 * A view controller presents one Modal at a time, and React Native does not retry a refused one.
 * A view in the window lets one sheet replace another, or open during a screen transition.
 */
function IosSheetOverlay({ children, onRequestClose }: SheetOverlayProps): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      <View
        // The overlay appends its native children regardless of their index, so it is given only one.
        collapsable={false}
        className="flex-1"
        // Touches would otherwise bubble to a Pressable that renders the sheet.
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Covers the whole window while mounted. */
export function SheetOverlay(props: SheetOverlayProps): ReactElement {
  if (Platform.OS === 'ios') return <IosSheetOverlay {...props} />;
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="none" {...props} />;
}
