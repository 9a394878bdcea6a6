import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastType } from '@/utils/toast';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<ToastType, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};

function renderToast({
  type,
  text1,
  isVisible,
  onPress,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null {
  if (!text1) return null;
  const toastType = type as ToastType;
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      onPress={() => {
        hide();
        onPress();
      }}
      className="min-h-12 w-11/12 flex-row items-center gap-2.5 rounded-card border border-border bg-surfaceRaised px-4 py-3"
    >
      <Icon name={ICONS[toastType]} color={toastType} />
      <Text variant="labelSmall" className="flex-1">
        {text1}
      </Text>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
