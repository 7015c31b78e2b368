import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ScreenFocusContext } from '../../ui/ScreenFocusContext';
import { ANIMATION_DURATION_MS } from '../../ui/theme/createTheme';

export const REVEALED_WIDTH = 96;
const ACTIVATION_DISTANCE = 12;
/** On release, the row opens or closes by the offset that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.1;

interface RowSwipe {
  gesture: PanGesture;
  /** The row that is being dragged or is open. */
  swipedRowId: string | null;
  offsetX: SharedValue<number>;
  /** Sets the row that the touch now starting will move, if it becomes a swipe. */
  setTargetRowId: (rowId: string | null) => void;
  closeRow: () => void;
}

/**
 * Slides one row of a list to the left. The list has a single gesture, because one per row makes each row slower to
 * mount. An open row closes when resetKey or the screen's focus changes.
 */
export function useRowSwipe(resetKey: unknown): RowSwipe {
  const [swipedRowId, setSwipedRowId] = useState<string | null>(null);
  const targetRowId = useRef<string | null>(null);
  const offsetX = useSharedValue(0);
  const isScreenFocused = use(ScreenFocusContext);

  function setTargetRowId(rowId: string | null): void {
    targetRowId.current = rowId;
  }

  function startSwipe(): void {
    if (targetRowId.current !== swipedRowId) offsetX.set(0);
    setSwipedRowId(targetRowId.current);
  }

  function closeRow(): void {
    offsetX.set(
      withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setSwipedRowId, null);
      }),
    );
  }

  function releaseRow(velocityX: number): void {
    if (offsetX.get() + velocityX * PROJECTION_SECONDS > -REVEALED_WIDTH / 2) closeRow();
    else offsetX.set(withTiming(-REVEALED_WIDTH, { duration: ANIMATION_DURATION_MS }));
  }

  const closeOpenRow = useEffectEvent(() => {
    if (swipedRowId !== null) closeRow();
  });
  useEffect(() => closeOpenRow(), [resetKey, isScreenFocused]);

  const gesture = usePanGesture({
    // While no row is open, a rightward drag is left to the navigator's back gesture.
    activeOffsetX: [-ACTIVATION_DISTANCE, swipedRowId === null ? Number.MAX_SAFE_INTEGER : ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(startSwipe);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offsetX.set(clamp(offsetX.get() + changeX, -REVEALED_WIDTH, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      scheduleOnRN(releaseRow, velocityX);
    },
  });

  return { gesture, swipedRowId, offsetX, setTargetRowId, closeRow };
}
