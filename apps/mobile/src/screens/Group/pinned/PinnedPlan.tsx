import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { RSVP_STATUSES } from '../../../components/plan/RsvpButtons';
import { RestaurantTile } from '../../../components/RestaurantTile';
import { useHeadcountText } from '../../../hooks/plan/useHeadcountText';
import { usePlanPhase } from '../../../hooks/plan/usePlanPhase';
import { usePlanTimeFormatter } from '../../../hooks/plan/usePlanTimeFormatter';
import { usePlanTitle } from '../../../hooks/plan/usePlanTitle';
import { useRsvp } from '../../../hooks/plan/useRsvp';
import { useRestaurant } from '../../../hooks/restaurant/useRestaurant';
import type { GroupPlan } from '../../../utils/plans/agenda';
import { joinDetails } from '../../../utils/text';
import { PINNED_TILE_SIZE, PinnedText } from './PinnedText';

export function PinnedPlan({
  group,
  plan,
  onOpen,
}: GroupPlan & { onOpen: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  const restaurant = useRestaurant(group.id, plan.restaurant?.id) ?? plan.restaurant;
  const { formatRelative, hasZoneName } = usePlanTimeFormatter(group.city);
  const time = formatRelative(plan.startsAt);
  const title = usePlanTitle()(plan);
  const headcount = useHeadcountText(plan);
  const hasEnded = usePlanPhase(plan) === 'ended';

  function selectTexts(): { title: string; subtitle: string } {
    // A time with its zone's name leaves no room on its line.
    if (hasEnded || hasZoneName(plan.startsAt)) return { title, subtitle: time };
    return { title: joinDetails([time, title]), subtitle: headcount };
  }

  return (
    <>
      <PinnedText
        tile={
          restaurant ? (
            <RestaurantTile restaurant={restaurant} size={PINNED_TILE_SIZE} />
          ) : (
            <IconTile icon={faCalendarDay} hue="blue" size={PINNED_TILE_SIZE} />
          )
        }
        {...selectTexts()}
        onPress={onOpen}
      />
      {hasEnded ? (
        <Button label={t('outcome.question')} size="small" onPress={onOpen} />
      ) : (
        <RsvpPill group={group} plan={plan} />
      )}
    </>
  );
}

/** The first tap answers Going. A later one offers all three answers. */
function RsvpPill({ group, plan }: GroupPlan): ReactElement {
  const { t } = useTranslation('plan');
  const { status, setStatus } = useRsvp(group.id, plan);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Button
        label={t(`rsvp.${status ?? 'join'}`)}
        icon={status === 'going' ? faCheck : undefined}
        trailingIcon={status === 'maybe' || status === 'declined' ? faChevronDown : undefined}
        variant={status === 'maybe' || status === 'declined' ? 'text' : 'primary'}
        size="small"
        onPress={() => (status ? setIsChoosing(true) : setStatus('going'))}
      />
      <ActionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('rsvp.question')}
        actions={RSVP_STATUSES.map((choice) => ({
          label: t(`rsvp.${choice}`),
          isSelected: choice === status,
          onPress: () => setStatus(choice),
        }))}
      />
    </>
  );
}
