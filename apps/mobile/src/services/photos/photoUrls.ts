import type { PhotoSize } from '../api/generatedApi';

export const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

export function buildPhotoUrl(
  apiUrl: string,
  photoKey: string,
  size: PhotoSize,
  signature: string,
): string {
  return `${apiUrl}/photos/${photoKey}?size=${size}&signature=${encodeURIComponent(signature)}`;
}

/** It omits the signature, so a cached image outlives it. */
export function getCacheKey(photoKey: string, size: PhotoSize): string {
  return size === 'full' ? photoKey : `${photoKey}-${size}`;
}
