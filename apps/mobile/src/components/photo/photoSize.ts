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

export interface AlbumRow {
  /** The index of the row's first photo. */
  start: number;
  count: number;
  aspectRatio: number;
}

const MAX_ROW_LENGTH = 3;
const SINGLE_ROW_ASPECT_RATIO = 16 / 9;

/** Fills rows of three from the bottom, so that the first photos are the largest. */
export function getAlbumRows(photoCount: number): AlbumRow[] {
  const counts: number[] = [];
  for (let remaining = photoCount; remaining > 0; remaining -= counts[0] as number) {
    const isSmallAlbum = photoCount <= 4;
    counts.unshift(Math.min(remaining, isSmallAlbum ? 2 : MAX_ROW_LENGTH));
  }
  return counts.map((count, index) => ({
    start: counts.slice(0, index).reduce((sum, other) => sum + other, 0),
    count,
    aspectRatio: count === 1 ? SINGLE_ROW_ASPECT_RATIO : count,
  }));
}
