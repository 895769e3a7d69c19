import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { GuestMenu } from '../../components/guest/GuestMenu';
import { ListRow } from '../../components/ListRow';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useHeadcountText } from '../../hooks/plan/useHeadcountText';
import type { InviteeResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { CompanionSheet } from './CompanionSheet';

/** A group can have 200 members, and the list is not virtualized. */
const INITIAL_ROW_COUNT = 20;

export function InviteeList({
  group,
  plan,
  isAnswerable,
}: GroupPlanProps & { isAnswerable: boolean }): ReactElement {
  const { t } = useTranslation('plan');
  const userId = useAppSelector(selectUserId);
  const headcount = useHeadcountText(plan);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isEditingCompanions, setIsEditingCompanions] = useState(false);

  const { visit } = plan;
  const own = plan.invitees.find(({ id }) => id === userId);
  const invitees = visit
    ? plan.invitees.filter(({ id }) => visit.memberIds.includes(id))
    : plan.invitees;
  const shownInvitees = invitees.filter(
    (invitee, index) => isExpanded || index < INITIAL_ROW_COUNT || invitee === own,
  );
  const unansweredCount = invitees.filter(({ status }) => status === null).length;
  const title = joinDetails(
    visit
      ? [
          t('outcome.attendees'),
          visit.guestCount > 0 && t('outcome.guests', { count: visit.guestCount }),
        ]
      : [headcount, unansweredCount > 0 && t('headcount.unanswered', { total: unansweredCount })],
  );

  function renderRow(invitee: InviteeResponse): ReactElement {
    const { id, name, status, companionCount } = invitee;
    const isComing = !visit && (status === 'going' || status === 'maybe');
    const isEditable = isAnswerable && isComing && invitee === own;
    const companions = isComing && companionCount > 0 && `+${companionCount}`;
    const trailing = companions || (isEditable && t('companions.add'));
    const subtitle = joinDetails([
      id === plan.organizerId && t('organizer'),
      invitee.isGuest && t('guest'),
      !visit && t(`rsvp.${status ?? 'unanswered'}`),
    ]);
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={subtitle}
        label={joinDetails([name, subtitle, trailing])}
        leading={<Avatar id={id} name={name} />}
        trailing={
          trailing && (
            <Text
              variant="label"
              color={companions ? 'textSecondary' : 'primary'}
              style={styles.trailing}
            >
              {trailing}
            </Text>
          )
        }
        action={
          invitee.isGuest && (
            <GuestMenu
              groupId={group.id}
              mealId={plan.id}
              guest={invitee}
              canManage={plan.canManage}
            />
          )
        }
        isInset={false}
        hasChevron={isEditable}
        onPress={isEditable ? () => setIsEditingCompanions(true) : undefined}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {shownInvitees.map(renderRow)}
      {shownInvitees.length < invitees.length && (
        <Button
          label={t('showAll', { total: invitees.length })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <CompanionSheet
        isVisible={isEditingCompanions}
        onClose={() => setIsEditingCompanions(false)}
        groupId={group.id}
        plan={plan}
        companionCount={own?.companionCount ?? 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  trailing: { maxWidth: '40%' },
});
