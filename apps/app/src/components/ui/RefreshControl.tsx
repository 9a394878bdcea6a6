import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { COLORS } from '@/constants/theme';

/** On Android, `props` also holds the scroll view, which ScrollView passes as a child. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <NativeRefreshControl
      tintColor={COLORS.primary}
      colors={[COLORS.primary]}
      progressBackgroundColor={COLORS.surfaceRaised}
      {...props}
    />
  );
}
