import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type ScreenFooterProps = { children: ReactNode };

/** The row of main actions at the bottom of a screen. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  return <View className="flex-row items-center gap-2.5 px-4 pb-2 pt-2.5">{children}</View>;
}
