import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableArea } from '../../../components/PressableArea';
import { RestaurantTile } from '../../../components/RestaurantTile';
import { Text } from '../../../components/Text';
import { useRestaurant } from '../../../hooks/restaurant/useRestaurant';
import { useRestaurantFacts } from '../../../hooks/restaurant/useRestaurantFacts';
import { useRestaurantSubtitle } from '../../../hooks/restaurant/useRestaurantSubtitle';
import type { PollOptionResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { getFullName } from '../../../utils/restaurantName';
import { joinDetails } from '../../../utils/text';
import { OptionDetails } from './OptionDetails';

export const OPTION_HEIGHT = 52;

interface PollOptionRowProps {
  groupId: string;
  /** The time of the plan whose restaurant the poll chooses. */
  startsAt?: string;
  option: PollOptionResponse;
  voterCount: number;
  isOpen: boolean;
  isWinner: boolean;
  isVetoPending: boolean;
  onToggleVote(): void;
  onToggleVeto(): void;
}

function getExclusion(option: PollOptionResponse): 'removed' | 'ownVeto' | 'vetoed' | null {
  if (option.isRemoved) return 'removed';
  if (option.hasOwnVeto) return 'ownVeto';
  return option.isVetoed ? 'vetoed' : null;
}

export function PollOptionRow({
  groupId,
  startsAt,
  option,
  voterCount,
  isOpen,
  isWinner,
  isVetoPending,
  onToggleVote,
  onToggleVeto,
}: PollOptionRowProps): ReactElement {
  const { t } = useTranslation(['poll', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { restaurant, voteCount, hasOwnVeto } = option;
  const name = getFullName(restaurant);
  const saved = useRestaurant(groupId, restaurant.id);
  const subtitle = useRestaurantSubtitle(groupId)(saved ?? restaurant, 0);
  // A winner stays the winner after its restaurant is removed.
  const exclusion = isWinner ? null : getExclusion(option);
  const status = isWinner ? t('status.winner') : exclusion && t(`status.${exclusion}`);
  const isChecked = option.hasOwnVote && !exclusion;
  // Another member's veto can be withdrawn, so it does not replace the viewer's own.
  const hasVetoButton = hasOwnVeto || !option.isRemoved;
  const facts = useRestaurantFacts(groupId, saved, startsAt);
  const rating = saved?.averageRating?.toFixed(1);

  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <VoteBar share={exclusion ? 0 : voteCount / Math.max(1, voterCount)} />
        <View style={[styles.content, (isOpen ? isChecked : isWinner) && styles.highlighted]}>
          <PressableArea
            label={t('openOption', { name })}
            onPress={() =>
              navigation.navigate('RestaurantDetail', { groupId, restaurantId: restaurant.id })
            }
            style={styles.openButton}
          >
            <View style={exclusion && styles.excludedTile}>
              <RestaurantTile restaurant={saved ?? restaurant} size={34} />
            </View>
            <View style={styles.infoBadge}>
              <Icon icon={faCircleInfo} size={14} color="primary" />
            </View>
          </PressableArea>
          <PressableArea
            role="checkbox"
            aria-checked={isChecked}
            label={joinDetails([
              name,
              !exclusion && t('voteCount', { count: voteCount }),
              status,
              subtitle,
              rating && t('common:ratingLabel', { rating }),
              facts.priceAndDistance,
              facts.hours.text,
              saved?.note,
            ])}
            isDisabled={!isOpen || exclusion !== null}
            onPress={onToggleVote}
            style={styles.voteButton}
          >
            <View style={styles.texts}>
              <Text
                variant="labelStrong"
                color={exclusion ? 'textSecondary' : 'text'}
                numberOfLines={2}
                style={exclusion && styles.excludedName}
              >
                {name}
              </Text>
              <Text variant="micro" color={exclusion ? 'textSecondary' : 'text'} numberOfLines={2}>
                {joinDetails([status, subtitle])}
              </Text>
              {saved && isOpen && <OptionDetails restaurant={saved} facts={facts} />}
            </View>
            {isWinner && <Icon icon={faTrophy} color="primary" />}
            {!exclusion && <Text variant="rowTitle">{voteCount}</Text>}
            {!exclusion && isOpen && <CheckMark isChecked={isChecked} />}
          </PressableArea>
        </View>
      </View>
      {isOpen && (
        <View style={styles.vetoSlot}>
          {hasVetoButton && (
            <IconButton
              variant={hasOwnVeto ? 'accent' : 'plain'}
              icon={hasOwnVeto ? faRotateLeft : faBan}
              label={t(hasOwnVeto ? 'veto.undoLabel' : 'veto.label', { name })}
              isLoading={isVetoPending}
              onPress={onToggleVeto}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** `share` is the fraction of the voters who accept the option. */
function VoteBar({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  const animatedShare = useDerivedValue(() => withTiming(share));
  const barStyle = useAnimatedStyle(() => ({ width: `${animatedShare.get() * 100}%` }));
  return <Animated.View style={[styles.bar, barStyle]} />;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.voteBar },
  content: {
    flexDirection: 'row',
    minHeight: OPTION_HEIGHT,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  openButton: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  infoBadge: {
    alignSelf: 'flex-end',
    marginTop: -12,
    marginBottom: -4,
    marginRight: spacing.xxs,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  voteButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: spacing.xxs,
    paddingRight: 10,
  },
  highlighted: { borderColor: colors.primary },
  texts: { flex: 1 },
  excludedTile: { opacity: DISABLED_OPACITY },
  excludedName: { textDecorationLine: 'line-through' },
  // The button's touch target extends into the card's padding.
  vetoSlot: { width: MIN_TOUCH_SIZE, marginLeft: spacing.xxs, marginRight: -spacing.md },
}));
