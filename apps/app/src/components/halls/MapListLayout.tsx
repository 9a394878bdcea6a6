import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAP_HEIGHT_FRACTION = 0.42;
/** Leaves the search bar visible above the expanded list. */
const EXPANDED_OFFSET = 64;
const MIN_DRAG_DISTANCE = 8;

type MapListLayoutProps = { map: ReactNode; header: ReactNode; children: ReactNode };

/** A map above a list. The list covers the map when its header is dragged up, and while the keyboard is open. */
export function MapListLayout({ map, header, children }: MapListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  const isExpanded = useKeyboardState((keyboard) => keyboard.isVisible) || isExpandedByUser;
  const restingOffset = isExpanded ? EXPANDED_OFFSET : mapHeight;
  const offset = useSharedValue(restingOffset);
  const panelStyle = useAnimatedStyle(() => ({ marginTop: offset.get() }));
  const dragStartY = useRef(0);

  useEffect(() => offset.set(withTiming(restingOffset)), [offset, restingOffset]);

  function setExpanded(shouldExpand: boolean): void {
    Keyboard.dismiss();
    setIsExpandedByUser(shouldExpand);
    offset.set(withTiming(shouldExpand ? EXPANDED_OFFSET : mapHeight));
  }

  /** Returns false, which leaves a tap to the header's buttons. */
  function recordDragStart(event: GestureResponderEvent): boolean {
    dragStartY.current = event.nativeEvent.pageY;
    return false;
  }

  function getDragDistance(event: GestureResponderEvent): number {
    return event.nativeEvent.pageY - dragStartY.current;
  }

  return (
    <>
      <View className="absolute inset-x-0 top-0" style={{ height: mapHeight }}>
        {map}
      </View>
      <Animated.View style={[{ flex: 1 }, panelStyle]}>
        <View className="flex-1 rounded-t-2xl border-t border-border bg-surface">
          <View
            onStartShouldSetResponderCapture={recordDragStart}
            onMoveShouldSetResponderCapture={(event) => Math.abs(getDragDistance(event)) > MIN_DRAG_DISTANCE}
            onResponderMove={(event) =>
              offset.set(clamp(restingOffset + getDragDistance(event), EXPANDED_OFFSET, mapHeight))
            }
            onResponderRelease={(event) => setExpanded(getDragDistance(event) < 0)}
            onResponderTerminationRequest={() => false}
            onResponderTerminate={() => setExpanded(isExpanded)}
          >
            <Pressable
              role="button"
              aria-label={t(isExpanded ? 'halls.collapseList' : 'halls.expandList')}
              onPress={() => setExpanded(!isExpanded)}
              className="z-10 -my-3 h-11 w-14 items-center justify-center self-center active:opacity-60"
            >
              <View className="h-1 w-9 rounded-full bg-textTertiary/50" />
            </Pressable>
            {header}
          </View>
          {children}
        </View>
      </Animated.View>
    </>
  );
}
