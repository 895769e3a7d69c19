import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { v4 as createUuid } from 'uuid';

import type { RestaurantFilterControls } from '../../hooks/restaurant/useRestaurantFilter';
import type { MessageRestaurant, RestaurantResponse } from '../../services/api/generatedApi';
import { usePickRestaurantMutation } from '../../services/api/picksApi';
import { receiveMessage } from '../../services/chat/chatSync';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { drawSample } from '../../utils/drawSample';
import { getFullName } from '../../utils/restaurantName';
import type { DiePose } from './die/motion';
import { useTumble } from './die/useTumble';
import { REEL_ROW_COUNT } from './NameReel';

export type Roll =
  | { status: 'idle' }
  | { status: 'rolling'; names: string[]; pickedName?: string }
  | { status: 'landed'; restaurant: MessageRestaurant; isPosted: boolean; messageId?: string }
  /** A retry returned the pick of its first attempt, which had another filter. */
  | { status: 'postedEarlier'; restaurant: MessageRestaurant }
  | { status: 'positionUnknown' }
  | { status: 'failed'; error: unknown };

interface RollControls {
  roll: Roll;
  pose: DerivedValue<DiePose>;
  /** Does nothing during a roll. */
  startRoll(): Promise<void>;
}

export function useRoll(groupId: string, filter: RestaurantFilterControls): RollControls {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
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

  async function postPick(candidates: RestaurantResponse[]): Promise<Roll> {
    clientMessageId.current ??= createUuid();
    const candidateIds = filter.isActive ? candidates.map(({ id }) => id) : null;
    const pickRequest = { clientMessageId: clientMessageId.current, candidateIds };
    const { data: message, error } = await pickRestaurant({ groupId, pickRequest });
    if (message?.kind !== 'pick') return { status: 'failed', error };

    clientMessageId.current = null;
    void dispatch(receiveMessage(message));
    const { restaurant } = message;
    return candidateIds === null || candidateIds.includes(restaurant.id)
      ? { status: 'landed', restaurant, isPosted: true, messageId: message.id }
      : { status: 'postedEarlier', restaurant };
  }

  /** Like the server, it repeats the previous result only if that is the only candidate. */
  function drawPrivately(candidates: RestaurantResponse[]): Roll {
    const previousId = roll.status === 'landed' ? roll.restaurant.id : null;
    const sample = drawSample(candidates, 2);
    const restaurant = sample.find(({ id }) => id !== previousId) ?? sample[0];
    return restaurant ? { status: 'landed', restaurant, isPosted: false } : { status: 'idle' };
  }

  async function drawResult(): Promise<Roll> {
    const candidates = await filter.findCurrentMatches();
    if (candidates === null) return { status: 'positionUnknown' };
    if (candidates.length === 0) return { status: 'idle' };
    return isOnline ? postPick(candidates) : drawPrivately(candidates);
  }

  async function startRoll(): Promise<void> {
    if (isRolling.current) return;
    isRolling.current = true;
    const names = drawSample(filter.matches, REEL_ROW_COUNT).map(getFullName);
    setRoll({ status: 'rolling', names });
    tossDie();

    const result = await drawResult();
    if (result.status === 'landed') {
      setRoll({ status: 'rolling', names, pickedName: getFullName(result.restaurant) });
    }

    await landDie();
    isRolling.current = false;
    setRoll(result);
  }

  return { roll, pose, startRoll };
}
