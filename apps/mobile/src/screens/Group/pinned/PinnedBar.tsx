import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { ActionSheet, type SheetAction } from '../../../components/overlay/ActionSheet';
import { useIsShortScreen } from '../../../hooks/device/useIsShortScreen';
import { usePlanTimeFormatter } from '../../../hooks/plan/usePlanTimeFormatter';
import { usePlanTitle } from '../../../hooks/plan/usePlanTitle';
import { useCurrentMinute } from '../../../hooks/time/useCurrentMinute';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getPlanPhase, listAgenda, type AgendaItem } from '../../../utils/plans/agenda';
import { joinDetails } from '../../../utils/text';
import { PinnedPlan } from './PinnedPlan';
import { PinnedPoll } from './PinnedPoll';

/** The group's most urgent plan or open poll, and a menu if there are more. */
export function PinnedBar({ group }: { group: GroupResponse }): ReactNode {
  const { t } = useTranslation(['plan', 'poll']);
  const styles = useStyles();
  const navigation = useNavigation();
  const getPlanTitle = usePlanTitle();
  const { formatRelative } = usePlanTimeFormatter(group.city);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const now = useCurrentMinute();
  const agenda = listAgenda(group, now);
  const [first] = agenda;
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // On a short screen, the bar and the keyboard would leave no room for the chat.
  if (!first || (isShortScreen && isKeyboardVisible)) return null;

  function openPlan(planId: string): void {
    navigation.navigate('Plan', { groupId: group.id, planId });
  }

  function createAction(item: AgendaItem): SheetAction {
    if (item.type === 'poll') {
      return {
        label: item.poll.title ?? t('poll:defaultTitle'),
        icon: faSquarePollHorizontal,
        onPress: () =>
          item.planId
            ? openPlan(item.planId)
            : navigation.navigate('Poll', { groupId: group.id, pollId: item.poll.id }),
      };
    }
    const hasEnded = getPlanPhase(item.plan, now) === 'ended';
    return {
      label: joinDetails([
        hasEnded && t('outcome.question'),
        formatRelative(item.plan.startsAt),
        getPlanTitle(item.plan),
      ]),
      icon: hasEnded ? faUtensils : faCalendarDay,
      onPress: () => openPlan(item.plan.id),
    };
  }

  const { label: title, onPress: onOpen } = createAction(first);
  return (
    <View testID="pinned-bar" style={styles.bar}>
      {first.type === 'plan' ? (
        <PinnedPlan key={first.plan.id} group={group} plan={first.plan} onOpen={onOpen} />
      ) : (
        <PinnedPoll poll={first.poll} title={title} onOpen={onOpen} />
      )}
      {agenda.length > 1 && (
        <Button
          label={`+${agenda.length - 1}`}
          accessibilityLabel={t('agenda')}
          variant="text"
          size="small"
          onPress={() => setIsMenuVisible(true)}
          style={styles.more}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('agenda')}
        actions={agenda.map(createAction)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.screen,
    paddingRight: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  more: { marginRight: -10 },
}));
