import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { useIsShortScreen } from '../../../hooks/device/useIsShortScreen';
import { useAppSelector } from '../../../store/hooks';
import { selectFilter } from '../../../store/restaurantFilterSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { isFilterActive } from '../../../utils/filters/criteria';

/** A split button: one part rolls at once, and the other opens the ways that post no roll. */
export function PickButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation(['groups', 'routines', 'pick', 'plan']);
  const { gradients, radii } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFiltered = useAppSelector((state) => isFilterActive(selectFilter(state, groupId)));
  const isShortScreen = useIsShortScreen();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <View style={styles.container}>
      <View style={[styles.pill, isShortScreen && styles.smallPill]}>
        <Gradient colors={gradients.brand} borderRadius={radii.pill} />
      </View>
      <PressableArea
        label={isFiltered ? t('pickFiltered') : t('pick')}
        onPress={() => navigation.navigate('Pick', { groupId })}
        style={[styles.part, styles.rollPart]}
      >
        <Icon icon={isFiltered ? faFilter : faDice} size={isShortScreen ? 14 : 18} color="onFill" />
        <Text variant={isShortScreen ? 'labelStrong' : 'rowTitle'} color="onFill" numberOfLines={1}>
          {t('pick')}
        </Text>
      </PressableArea>
      <PressableArea
        label={t('pick:menu.title')}
        onPress={() => setIsMenuVisible(true)}
        style={styles.part}
      >
        <View style={styles.divider} />
        <Icon icon={faChevronDown} size={13} color="onFill" />
      </PressableArea>
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('pick:menu.title')}
        actions={[
          {
            label: t('pick:menu.filter'),
            icon: faFilter,
            onPress: () => navigation.navigate('Pick', { groupId, isRollDeferred: true }),
          },
          {
            label: t('pick:menu.randomPoll'),
            icon: faSquarePollHorizontal,
            onPress: () => navigation.navigate('CreatePoll', { groupId, isRandom: true }),
          },
          {
            label: t('pick:menu.chosenPoll'),
            icon: faListCheck,
            onPress: () => navigation.navigate('CreatePoll', { groupId }),
          },
          {
            label: t('plan:startWithTime'),
            icon: faCalendarPlus,
            onPress: () => navigation.navigate('CreatePlan', { groupId }),
          },
          {
            label: t('routines:title'),
            icon: faRepeat,
            onPress: () => navigation.navigate('Routines', { groupId }),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: { flexDirection: 'row', marginRight: spacing.xxs },
  pill: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 0,
    right: 0,
    backgroundColor: colors.primaryFill,
    borderRadius: radii.pill,
    boxShadow: shadows.brand,
  },
  smallPill: { top: 5, bottom: 5 },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  rollPart: { paddingLeft: 14, paddingRight: spacing.xs },
  divider: {
    position: 'absolute',
    left: spacing.xs,
    width: 1,
    height: 18,
    backgroundColor: colors.onFill,
    opacity: 0.4,
  },
}));
