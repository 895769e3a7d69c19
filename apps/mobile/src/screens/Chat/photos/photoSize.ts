export interface Size {
  width: number;
  height: number;
}

const MAX_BUBBLE: Size = { width: 216, height: 280 };
/** A narrower photo is cropped to this side, so that it stays visible and can be tapped. */
const MIN_BUBBLE_SIDE = 110;

/** Returns the largest size with the proportions of `photo` inside `bounds`. */
export function fitSize(photo: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / photo.width, bounds.height / photo.height);
  return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
}

/** Depends only on the stored dimensions, so a row does not resize when its photo loads. */
export function getBubbleSize(photo: Size): Size {
  const { width, height } = fitSize(photo, MAX_BUBBLE);
  return { width: Math.max(width, MIN_BUBBLE_SIDE), height: Math.max(height, MIN_BUBBLE_SIDE) };
}
