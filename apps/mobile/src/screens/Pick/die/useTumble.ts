import {
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeEndTime, computePose, type DiePose } from './motion';

/** Longer than the request timeout, so the die never stops before a response. */
const MAX_ROLL_DURATION_MS = computeEndTime(60_000);

interface Tumble {
  pose: DerivedValue<DiePose>;
  /** Tosses the die, which then tumbles until `landDie` is called. */
  tossDie(): void;
  /** Resolves when the die is at rest. */
  landDie(): Promise<void>;
}

/** Runs the roll's clock on the UI thread. With reduced motion the die stays at rest. */
export function useTumble(): Tumble {
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  const endMs = useSharedValue(MAX_ROLL_DURATION_MS);
  const pose = useDerivedValue(() => computePose(elapsedMs.get(), endMs.get()));

  function runClock(fromMs: number, toMs: number): Promise<void> {
    return new Promise((resolve) => {
      if (isMotionReduced) return resolve();
      const onEnd = (): void => resolve();
      endMs.set(toMs);
      elapsedMs.set(
        withTiming(toMs, { duration: toMs - fromMs, easing: Easing.linear }, () =>
          scheduleOnRN(onEnd),
        ),
      );
    });
  }

  return {
    pose,
    tossDie: () => {
      elapsedMs.set(0);
      void runClock(0, MAX_ROLL_DURATION_MS);
    },
    landDie: () => {
      const nowMs = elapsedMs.get();
      return runClock(nowMs, computeEndTime(nowMs));
    },
  };
}
