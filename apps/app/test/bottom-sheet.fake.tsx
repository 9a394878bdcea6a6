import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** Renders in a portal, as the library does, but without gestures and animations, which need a native layout. */
function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present() {} }));
  return <Portal>{children}</Portal>;
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  useBottomSheetScrollableCreator: () => undefined,
};
