import jsQR from 'jsqr';

import type { LocalPhoto, ResizeOptions } from '../../src/device/types';
import { getResizedDimensions } from '../fakes/fakePlatform';

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width}x${height} pixels.`);
  return context;
}

export function encodeJpeg(canvas: HTMLCanvasElement, quality: number): LocalPhoto {
  const { width, height } = canvas;
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height };
}

/** The browser applies the EXIF orientation when it decodes, so the result is upright. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

async function drawImage(
  uri: string,
  { width, height }: Omit<LocalPhoto, 'uri'>,
): Promise<CanvasRenderingContext2D> {
  const context = createCanvasContext(width, height);
  // Transparent pixels would otherwise be read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(await loadImage(uri), 0, 0, width, height);
  return context;
}

export async function loadPhoto(uri: string): Promise<LocalPhoto> {
  const { naturalWidth, naturalHeight } = await loadImage(uri);
  return { uri, width: naturalWidth, height: naturalHeight };
}

export async function resizePhoto(photo: LocalPhoto, options: ResizeOptions): Promise<LocalPhoto> {
  const { canvas } = await drawImage(photo.uri, getResizedDimensions(photo, options.maxSidePixels));
  return encodeJpeg(canvas, options.jpegQuality);
}

export async function decodeQrImage(uri: string): Promise<string> {
  const photo = await loadPhoto(uri);
  const context = await drawImage(uri, photo);
  const { data, width, height } = context.getImageData(0, 0, photo.width, photo.height);
  const qrCode = jsQR(data, width, height);
  if (!qrCode) throw new Error(`No QR code was found in the ${width}x${height} image.`);
  return qrCode.data;
}
