import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/form/FormSheet';
import { Stepper } from '../../components/form/Stepper';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../hooks/form/useSheetForm';
import type { PlanResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useSetRsvpMutation } from '../../services/api/plansApi';

interface CompanionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  groupId: string;
  plan: PlanResponse;
  companionCount: number;
}

export function CompanionSheet({
  groupId,
  plan,
  companionCount,
  ...sheetProps
}: CompanionSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const [setRsvp] = useSetRsvpMutation();
  // These are the values at opening, so a move that happens meanwhile is not answered unseen.
  const form = useSheetForm(sheetProps.isVisible, {
    companionCount,
    status: plan.ownStatus ?? 'going',
    moveCount: plan.moveCount,
  });
  const { field } = useController({ control: form.control, name: 'companionCount' });

  const submit = useFormSubmit(form, async (setRsvpRequest) => {
    await setRsvp({ groupId, planId: plan.id, setRsvpRequest }).unwrap();
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('companions.add')}
      message={t('companions.hint')}
      control={form.control}
      onSubmit={submit}
    >
      <Stepper
        label={t('companions.label')}
        value={field.value}
        limits={LIMITS.SetRsvpRequest.companionCount}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
