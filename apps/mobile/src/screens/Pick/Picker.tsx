import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, type ButtonProps } from '../../components/Button';
import { FilterChips } from '../../components/filter/FilterChips';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import type { RootScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/generatedLimits';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getFullName } from '../../utils/restaurantName';
import { DieStage } from './DieStage';
import { NameReel } from './NameReel';
import { Notice, type NoticeProps } from './Notice';
import { ResultCard } from './ResultCard';
import { Reveal } from './Reveal';
import { useRoll } from './useRoll';

/** What shows under the die, and the buttons under that. The last button is the main one. */
interface Panel {
  content: ReactElement;
  buttons: ButtonProps[];
  isDieCompact?: boolean;
  isCentered?: boolean;
}

function createNoticePanel(notice: NoticeProps, ...buttons: ButtonProps[]): Panel {
  return { content: <Notice {...notice} />, buttons };
}

/** The die cannot roll here, so it shrinks and leaves the space to the notice. */
function createBlockedPanel(notice: NoticeProps, ...buttons: ButtonProps[]): Panel {
  return { ...createNoticePanel(notice, ...buttons), isDieCompact: true, isCentered: true };
}

interface PickerProps {
  groupId: string;
  /** Opens without a roll, so that the user can choose a filter first. */
  isRollDeferred?: boolean;
}

export function Picker({ groupId, isRollDeferred = false }: PickerProps): ReactElement {
  const { t } = useTranslation(['pick', 'common', 'errors', 'plan', 'poll', 'restaurants']);
  const navigation = useNavigation<RootScreenProps<'Pick'>['navigation']>();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isMotionReduced = useReducedMotion();
  const isOnline = useAppSelector(selectIsOnline);
  const listQuery = useListRestaurantsQuery({ groupId });
  const filter = useRestaurantFilter(groupId);
  const { roll, pose, startRoll } = useRoll(groupId, filter);

  const restaurantCount = listQuery.currentData?.length ?? 0;
  const candidateCount = filter.matches.length;
  const isRolling = roll.status === 'rolling';
  const canRoll = candidateCount > 0 && !isRolling;
  const hasResult =
    roll.status === 'landed' &&
    (!filter.isActive || filter.matches.some(({ id }) => id === roll.restaurant.id));
  const canStartPoll = restaurantCount >= LIMITS.CreatePollRequest.restaurantIds.minItems;

  // Only opening the screen rolls by itself. A later change of the filter or the network does not.
  const isOpening = useRef(!isRollDeferred);
  useEffect(() => {
    if (!isOpening.current || (candidateCount === 0 && listQuery.isFetching)) return;
    isOpening.current = false;
    if (canRoll) void startRoll();
  });

  function selectPanel(): Panel {
    const rollButton = { icon: faRotateRight, isDisabled: !canRoll, onPress: startRoll };

    if (roll.status === 'rolling') {
      const content = <NameReel pose={pose} names={roll.names} pickedName={roll.pickedName} />;
      // With reduced motion the die has the result's size already, so nothing moves on landing.
      return { content, buttons: [], isDieCompact: isMotionReduced };
    }
    if (listQuery.currentData === undefined) {
      if (!isOnline) {
        return createBlockedPanel({ title: t('offline.title'), message: t('offline.message') });
      }
      if (!listQuery.error || listQuery.isFetching) {
        const content = (
          <ActivityIndicator size="large" color={colors.onFill} aria-label={t('common:loading')} />
        );
        return { content, buttons: [] };
      }
      return createNoticePanel(
        { title: t('common:errorTitle'), message: getErrorMessage(listQuery.error) },
        { label: t('common:retry'), icon: faRotateRight, onPress: listQuery.refetch },
      );
    }
    if (restaurantCount === 0) {
      return createNoticePanel(
        { title: t('errors:codes.no_candidates'), message: t('noRestaurants') },
        {
          label: t('restaurants:addRestaurant'),
          icon: faPlus,
          onPress: () => navigation.replace('AddRestaurant', { groupId }),
        },
      );
    }
    if (candidateCount === 0) {
      return createBlockedPanel(
        { title: t('noMatch'), message: t('noMatchHint') },
        { label: t('clearFilter'), onPress: filter.clearFilter },
      );
    }
    if (hasResult) {
      const params = { groupId, restaurantId: roll.restaurant.id };
      const rerollButton = { ...rollButton, label: t('reroll') };
      const planButton = {
        label: t('plan:letsGo'),
        icon: faCalendarPlus,
        onPress: () =>
          navigation.navigate('CreatePlan', { ...params, pickMessageId: roll.messageId }),
      };
      return {
        content: (
          <ResultCard groupId={groupId} restaurant={roll.restaurant} isPosted={roll.isPosted} />
        ),
        isDieCompact: true,
        buttons: isOnline ? [rerollButton, planButton] : [rerollButton],
      };
    }
    if (roll.status === 'failed' || roll.status === 'positionUnknown') {
      const message =
        roll.status === 'failed'
          ? getErrorMessage(roll.error)
          : t('restaurants:location.unavailable');
      return createNoticePanel(
        { title: t('failed'), message },
        { ...rollButton, label: t('common:retry') },
      );
    }
    const button = { ...rollButton, icon: faDice, label: t(isOnline ? 'roll' : 'rollPrivately') };
    if (roll.status === 'postedEarlier') {
      const message = t('postedEarlier.message', { name: getFullName(roll.restaurant) });
      return createNoticePanel({ title: t('postedEarlier.title'), message }, button);
    }
    const message = t('ready.message', { count: candidateCount });
    return createNoticePanel({ title: t('ready.title'), message }, button);
  }

  const { content, buttons, isDieCompact = false, isCentered = false } = selectPanel();

  return (
    <>
      {restaurantCount > 0 && <FilterChips groupId={groupId} tone="onGradient" isStandalone />}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        <DieStage
          pose={pose}
          isCompact={isDieCompact}
          hasConfetti={hasResult}
          isDisabled={!canRoll}
          onRoll={startRoll}
        />
        <Reveal key={roll.status}>{content}</Reveal>
      </ScrollView>
      {!isRolling && (
        <Reveal>
          <View style={styles.footer}>
            <View style={styles.buttons}>
              {buttons.map((button, index) => (
                <Button
                  {...button}
                  key={button.label}
                  variant={index === buttons.length - 1 ? 'onGradient' : 'onGradientSecondary'}
                  style={styles.button}
                />
              ))}
            </View>
            {canStartPoll && isOnline && (
              <Button
                variant="onGradientSecondary"
                size="small"
                icon={faSquarePollHorizontal}
                label={t('poll:start')}
                onPress={() => navigation.navigate('CreatePoll', { groupId })}
                style={styles.voteButton}
              />
            )}
          </View>
        </Reveal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
  voteButton: { alignSelf: 'center' },
});
