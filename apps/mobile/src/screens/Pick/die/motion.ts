import { computeOrientation, type Orientation } from './geometry';

/** A roll is one toss, then as many hops as the server's response needs, then the landing. */
const TOSS_DURATION_MS = 900;
const TURN_DURATION_MS = 600;
const LANDING_DURATION_MS = 600;
const HOP_HEIGHT = 0.55;
const LANDING_BOUNCE_HEIGHT = 0.6;

/** The resting die shows five in front, one on top and three on the left. */
const REST_YAW = 0.5;
const REST_PITCH = -0.5;
const MAX_ROLL_ANGLE = 0.5;

export interface DiePose {
  /** Full rotations since the toss. The die is in its resting orientation at every integer. */
  turnCount: number;
  /** From 0 on the ground to 1 at the top of the toss. */
  height: number;
}

/** Returns the earliest end of a roll whose landing starts no earlier than `elapsedMs`. */
export function computeEndTime(elapsedMs: number): number {
  const hopCount = Math.max(0, Math.ceil((elapsedMs - TOSS_DURATION_MS) / TURN_DURATION_MS));
  return TOSS_DURATION_MS + hopCount * TURN_DURATION_MS + LANDING_DURATION_MS;
}

function computeArcHeight(fraction: number): number {
  'worklet';
  return 4 * fraction * (1 - fraction);
}

/** `endMs` is a result of `computeEndTime`. */
export function computePose(elapsedMs: number, endMs: number): DiePose {
  'worklet';
  const landingStartMs = endMs - LANDING_DURATION_MS;
  if (elapsedMs < landingStartMs) {
    const hopFraction = ((elapsedMs - TOSS_DURATION_MS) / TURN_DURATION_MS) % 1;
    const height =
      elapsedMs < TOSS_DURATION_MS
        ? computeArcHeight(elapsedMs / TOSS_DURATION_MS)
        : HOP_HEIGHT * computeArcHeight(hopFraction);
    return { turnCount: elapsedMs / TURN_DURATION_MS, height };
  }

  // The landing decelerates uniformly over the last half turn, in two decaying bounces.
  const remainder = 1 - Math.min(1, (elapsedMs - landingStartMs) / LANDING_DURATION_MS);
  return {
    turnCount: landingStartMs / TURN_DURATION_MS + (1 - remainder ** 2) / 2,
    height: LANDING_BOUNCE_HEIGHT * remainder ** 2 * computeArcHeight((2 * remainder) % 1),
  };
}

export function computeTumbleOrientation(turnCount: number): Orientation {
  'worklet';
  const angle = 2 * Math.PI * turnCount;
  return computeOrientation(REST_YAW + angle, REST_PITCH + angle, MAX_ROLL_ANGLE * Math.sin(angle));
}
