import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/form/FormSheet';
import { AttendeeFields } from '../../../components/restaurant/AttendeeFields';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import type { PlanResponse } from '../../../services/api/generatedApi';
import { useRecordOutcomeMutation } from '../../../services/api/plansApi';

interface AttendeeSheetProps {
  isVisible: boolean;
  onClose: () => void;
  groupId: string;
  plan: PlanResponse;
}

/** Starts with everyone who answered Going. */
export function AttendeeSheet({ groupId, plan, ...sheetProps }: AttendeeSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const [recordOutcome] = useRecordOutcomeMutation();
  const members = plan.invitees.filter(({ isGuest }) => !isGuest);
  const goingIds = members.filter(({ status }) => status === 'going').map(({ id }) => id);
  const form = useSheetForm(sheetProps.isVisible, {
    memberIds: goingIds,
    guestCount: plan.goingCount - goingIds.length,
  });

  const submit = useFormSubmit(form, async (values) => {
    const recordOutcomeRequest = { ...values, isVisited: true };
    await recordOutcome({ groupId, planId: plan.id, recordOutcomeRequest }).unwrap();
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('outcome.whoCame')}
      submitLabel={t('outcome.record')}
      control={form.control}
      onSubmit={submit}
    >
      <AttendeeFields members={members} control={form.control} />
    </FormSheet>
  );
}
