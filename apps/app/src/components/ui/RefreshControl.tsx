import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { COLORS } from '@/constants/theme';

/** Forwards all `props`, because on Android ScrollView passes itself to the refresh control as `children`. */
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
