import type { LocalPhoto } from '../../src/device/types';
import { createCanvasContext, encodeJpeg } from './images';

// The long side exceeds the upload limit, so sending this photo exercises the resize.
const WIDTH = 2000;
const HEIGHT = 1500;

type Circle = [x: number, y: number, radius: number, color: string];

const PEPPERONI_OFFSETS = [
  [-250, -190],
  [70, -300],
  [290, -90],
  [-20, -10],
  [-290, 130],
  [210, 230],
  [-70, 310],
] as const;

let samplePhoto: LocalPhoto | undefined;

export function getSamplePhoto(): LocalPhoto {
  samplePhoto ??= drawPizza();
  return samplePhoto;
}

function drawPizza(): LocalPhoto {
  const context = createCanvasContext(WIDTH, HEIGHT);
  for (let top = 0; top < HEIGHT; top += 250) {
    context.fillStyle = top % 500 === 0 ? '#A9744A' : '#9A6638';
    context.fillRect(0, top, WIDTH, 250);
  }
  const circles: Circle[] = [
    [20, 30, 660, '#0000002E'],
    [0, 0, 650, '#F7F4EE'],
    [0, 0, 560, '#DDA15A'],
    [0, 0, 490, '#D9452B'],
    [0, 0, 460, '#FFD877'],
    ...PEPPERONI_OFFSETS.flatMap(([x, y]): Circle[] => [
      [x, y, 78, '#B8321F'],
      [y * 0.8 + 90, x * 0.9 - 60, 26, '#3E8E41'],
    ]),
  ];
  for (const [x, y, radius, color] of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(WIDTH / 2 + x, HEIGHT / 2 + y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return encodeJpeg(context.canvas, 0.9);
}
