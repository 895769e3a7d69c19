import * as fc from 'fast-check';

import { computeEndTime, computePose } from './motion';

const PARAMETERS = { seed: 6 };
const FRAME_MS = 16;
const responseTimeArbitrary = fc.integer({ min: 0, max: 15_000 });

test('a roll with a fast response lasts 1.5 s', () => {
  expect([0, 200, 900].map(computeEndTime)).toEqual([1500, 1500, 1500]);
});

test('the die ends on the ground after whole turns, whenever the response arrives', () => {
  fc.assert(
    fc.property(responseTimeArbitrary, (responseMs) => {
      const endMs = computeEndTime(responseMs);
      const { turnCount, height } = computePose(endMs, endMs);
      expect([turnCount % 1, height]).toEqual([0, 0]);
    }),
    PARAMETERS,
  );
});

test('the response does not change the current pose', () => {
  fc.assert(
    fc.property(responseTimeArbitrary, (responseMs) => {
      const pendingPose = computePose(responseMs, computeEndTime(60_000));
      expect(computePose(responseMs, computeEndTime(responseMs))).toEqual(pendingPose);
    }),
    PARAMETERS,
  );
});

test('the pose is continuous from frame to frame', () => {
  const endMs = computeEndTime(3000);
  for (let elapsedMs = FRAME_MS; elapsedMs <= endMs; elapsedMs += FRAME_MS) {
    const previousPose = computePose(elapsedMs - FRAME_MS, endMs);
    const pose = computePose(elapsedMs, endMs);
    expect(Math.abs(pose.turnCount - previousPose.turnCount)).toBeLessThan(0.03);
    expect(Math.abs(pose.height - previousPose.height)).toBeLessThan(0.12);
  }
});
