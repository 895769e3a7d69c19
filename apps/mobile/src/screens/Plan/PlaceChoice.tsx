import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { PollCard } from '../Chat/poll/PollCard';

/** For a plan without a restaurant: its poll, or the ways to choose one. */
export function PlaceChoice({ group, plan }: GroupPlanProps): ReactElement {
  const { t } = useTranslation(['plan', 'poll']);
  const navigation = useNavigation();
  const target = { groupId: group.id, planId: plan.id };

  if (plan.pollId) return <PollCard groupId={group.id} pollId={plan.pollId} title={null} />;
  if (!plan.canManage) return <InlineAlert tone="info" message={t('awaitingPlace')} />;
  return (
    <>
      <Button
        label={t('poll:start')}
        icon={faSquarePollHorizontal}
        variant="tinted"
        onPress={() => navigation.navigate('CreatePoll', { ...target, isRandom: true })}
      />
      <Button
        label={t('form.choosePlace')}
        variant="neutral"
        onPress={() => navigation.navigate('EditPlan', target)}
      />
    </>
  );
}
