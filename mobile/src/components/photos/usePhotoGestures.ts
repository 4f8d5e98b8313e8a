import { aspectOf } from '@bwalo/core/rules/photos';
import { useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 70;

export interface Swipes {
  /** 1 for the next photo, and -1 for the one before. */
  onTurn: (step: number) => void;
  onDismiss: () => void;
}

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Where a photo of this shape stands in its frame, measured from the centre. */
function createPlacement(aspect: number) {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let frame = { width: 0, height: 0 };
  let [zoom, x, y] = [1, 0, 0];

  function moveBy(dx: number, dy: number) {
    offset.setValue({ x: (x += dx), y: (y += dy) });
  }
  /** Keeps the point under the fingers where it is. */
  function zoomBy(factor: number, atX: number, atY: number) {
    const growth = clamp(zoom * factor, 1, MAX_ZOOM) / zoom - 1;
    scale.setValue((zoom += zoom * growth));
    moveBy((x + frame.width / 2 - atX) * growth, (y + frame.height / 2 - atY) * growth);
  }
  /** Slides back until no edge of the photo is further in than it need be. */
  function settle() {
    const width = Math.min(frame.width, frame.height * aspect) * zoom;
    const spareX = Math.max(0, width - frame.width) / 2;
    const spareY = Math.max(0, width / aspect - frame.height) / 2;
    [x, y] = [clamp(x, -spareX, spareX), clamp(y, -spareY, spareY)];
    Animated.timing(offset, { toValue: { x, y }, duration: 150, useNativeDriver: false }).start();
  }
  return {
    moveBy,
    zoomBy,
    settle,
    isZoomed: () => zoom > 1.01,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => void (frame = nativeEvent.layout),
    transform: [...offset.getTranslateTransform(), { scale }],
  };
}

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns or dismisses. */
export function usePhotoGestures(url: string, { onTurn, onDismiss }: Swipes) {
  const [{ moveBy, zoomBy, settle, isZoomed, ...placement }] = useState(() =>
    createPlacement(aspectOf(url)),
  );
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY))
    .onEnd(settle);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      zoomBy(isZoomed() ? 0 : DOUBLE_TAP_ZOOM, x, y);
      settle();
    });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY))
    .onEnd(({ translationX, translationY }, wasFinished) => {
      settle();
      if (isZoomed() || !wasFinished) return;
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(translationX))) onDismiss();
      else if (Math.abs(translationX) > SWIPE_DISTANCE) onTurn(-Math.sign(translationX));
    });
  const gestures = [pinch, doubleTap, drag].map((each) => each.runOnJS(true));
  return { ...placement, gesture: Gesture.Race(...gestures) };
}
