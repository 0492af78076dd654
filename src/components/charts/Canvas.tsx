import { clamp } from 'ramda';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Inert } from '../layout/Inert';
import { useScrollLock } from '../layout/scrollLock';

export interface Spot {
  readonly x: number;
  readonly y: number;
}

/** How VoiceOver steps through a chart's values, by swiping up and down. */
export interface Steps {
  readonly index: number;
  readonly count: number;
  readonly text: string;
  readonly onStep: (index: number) => void;
}

/** A finger that has gone this far sideways, and further than up or down, is dragging and not scrolling. */
const DRAG_START = 6;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A browser must be told to leave sideways drags to the chart. */
const DRAGGABLE = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;

export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen reports no width, and its drawing should be there when it returns.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setWidth(layout.width);
  return { width, onLayout };
}

interface Props {
  /** The spoken summary. */
  summary: string;
  box: ReturnType<typeof useWidth>;
  height: number;
  /** Called when a finger comes down. */
  onGrab?: (spot: Spot) => void;
  /** Called on a tap, and at each step of a drag. */
  onPoint?: (spot: Spot, isTap: boolean) => void;
  steps?: Steps;
  children: ReactNode;
}

/** The box that a drawing fills. It is one element to VoiceOver, and one target for a finger. */
export function Canvas({ summary, box, height, onGrab, onPoint, steps, children }: Props) {
  const touch = useRef({ x: 0, y: 0, pageX: 0, pageY: 0, isDragging: false });
  const lockScrolling = useScrollLock();

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent, isRelease: boolean) {
    const start = touch.current;
    const [dx, dy] = [pageX - start.pageX, pageY - start.pageY];
    start.isDragging ||= Math.abs(dx) > Math.max(DRAG_START, Math.abs(dy));
    lockScrolling(start.isDragging && !isRelease);
    if (start.isDragging) onPoint?.({ x: start.x + dx, y: start.y + dy }, false);
    else if (isRelease && Math.abs(dy) <= 2 * DRAG_START) onPoint?.(start, true);
  }

  return (
    <View
      accessible
      // On iOS only this prop gives the adjustable trait, and `role` would override it.
      accessibilityRole={steps ? 'adjustable' : 'image'}
      aria-label={summary}
      {...(steps && {
        'aria-valuemin': 0,
        'aria-valuemax': steps.count - 1,
        'aria-valuenow': steps.index,
        'aria-valuetext': steps.text,
        accessibilityActions: STEP_ACTIONS,
      })}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        steps?.onStep(clamp(0, steps.count - 1, steps.index + (actionName === 'increment' ? 1 : -1)))
      }
      style={[{ height }, onPoint && DRAGGABLE]}
      onLayout={box.onLayout}
      onStartShouldSetResponder={() => onPoint !== undefined}
      onResponderGrant={({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
        touch.current = { x: locationX, y: locationY, pageX, pageY, isDragging: false };
        onGrab?.(touch.current);
      }}
      onResponderMove={(event) => follow(event, false)}
      onResponderRelease={(event) => follow(event, true)}
      onResponderTerminate={() => lockScrolling(false)}
      onResponderTerminationRequest={() => !touch.current.isDragging}
    >
      <Inert style={{ height, overflow: 'hidden', pointerEvents: 'none' }}>{box.width > 0 && children}</Inert>
    </View>
  );
}
