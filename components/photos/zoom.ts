// Gesture callbacks call these functions on the UI thread, so each is a worklet.

const MAX_SCALE = 4;

/** In points, from the centre of the viewport. */
interface Offset {
  x: number;
  y: number;
}

interface Zoom extends Offset {
  scale: number;
}

interface ZoomViewport {
  width: number;
  height: number;
  photoAspectRatio: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (photoLength - viewportLength) / 2;
  return maxOffset <= 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Stops at the photo's edges. A side that fits in the viewport stays centred. */
export function applyPan({ scale, x, y }: Zoom, change: Offset, viewport: ZoomViewport): Zoom {
  'worklet';
  const { width, height, photoAspectRatio } = viewport;
  const photoWidth = scale * Math.min(width, height * photoAspectRatio);
  return {
    scale,
    x: clampOffset(x + change.x, photoWidth, width),
    y: clampOffset(y + change.y, photoWidth / photoAspectRatio, height),
  };
}

/** Keeps the focal point stationary. It is measured from the viewport's top left corner. */
export function applyPinch(
  zoom: Zoom,
  pinch: { scaleChange: number; focalX: number; focalY: number },
  viewport: ZoomViewport,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * pinch.scaleChange, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: growth * (viewport.width / 2 + zoom.x - pinch.focalX),
    y: growth * (viewport.height / 2 + zoom.y - pinch.focalY),
  };
  return applyPan({ scale, x: zoom.x, y: zoom.y }, change, viewport);
}
