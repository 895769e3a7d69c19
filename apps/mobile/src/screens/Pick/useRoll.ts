import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { v4 as createUuid } from 'uuid';

import type { RestaurantFilterControls } from '../../hooks/restaurant/useRestaurantFilter';
import type { MessageRestaurant } from '../../services/api/generatedApi';
import { usePickRestaurantMutation } from '../../services/api/picksApi';
import { receiveMessage } from '../../services/chat/chatSync';
import { useAppDispatch } from '../../store/hooks';
import { drawSample } from '../../utils/drawSample';
import { getFullName } from '../../utils/restaurantName';
import type { DiePose } from './die/motion';
import { useTumble } from './die/useTumble';
import { REEL_ROW_COUNT } from './NameReel';

export type Roll =
  | { status: 'idle' }
  | { status: 'rolling'; names: string[]; pickedName?: string }
  | { status: 'landed'; restaurant: MessageRestaurant }
  | { status: 'failed'; error: unknown };

interface RollControls {
  roll: Roll;
  pose: DerivedValue<DiePose>;
  /** Does nothing during a roll. */
  startRoll(): Promise<void>;
}

export function useRoll(groupId: string, filter: RestaurantFilterControls): RollControls {
  const dispatch = useAppDispatch();
  const [pickRestaurant] = usePickRestaurantMutation();
  const { pose, tossDie, landDie } = useTumble();
  const [roll, setRoll] = useState<Roll>({ status: 'idle' });
  // One gesture can be both a tap and a flick before the next render.
  const isRolling = useRef(false);
  // It is kept until a response arrives, so a retry after a lost response posts nothing new.
  const clientMessageId = useRef<string | null>(null);

  useEffect(() => {
    if (roll.status === 'landed') void impactAsync(ImpactFeedbackStyle.Heavy);
  }, [roll]);

  async function startRoll(): Promise<void> {
    if (isRolling.current) return;
    isRolling.current = true;
    clientMessageId.current ??= createUuid();
    const names = drawSample(filter.matches, REEL_ROW_COUNT).map(getFullName);
    setRoll({ status: 'rolling', names });
    tossDie();

    const candidateIds = filter.isActive ? filter.matches.map(({ id }) => id) : null;
    const pickRequest = { clientMessageId: clientMessageId.current, candidateIds };
    const { data: message, error } = await pickRestaurant({ groupId, pickRequest });
    const restaurant = message?.kind === 'pick' && message.restaurant;
    if (restaurant) {
      clientMessageId.current = null;
      void dispatch(receiveMessage(message));
      setRoll({ status: 'rolling', names, pickedName: getFullName(restaurant) });
    }

    await landDie();
    isRolling.current = false;
    setRoll(restaurant ? { status: 'landed', restaurant } : { status: 'failed', error });
  }

  return { roll, pose, startRoll };
}
