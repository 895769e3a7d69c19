import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { FormSheet } from '../../../components/form/FormSheet';
import { Stepper } from '../../../components/form/Stepper';
import { ListRow } from '../../../components/ListRow';
import { PressableArea } from '../../../components/PressableArea';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import type { PlanResponse } from '../../../services/api/generatedApi';
import { LIMITS } from '../../../services/api/generatedLimits';
import { useRecordOutcomeMutation } from '../../../services/api/plansApi';
import { toggleItem } from '../../../utils/toggleItem';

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
  const { field: memberIds } = useController({ control: form.control, name: 'memberIds' });
  const { field: guestCount } = useController({ control: form.control, name: 'guestCount' });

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
      <View>
        {members.map(({ id, name }) => (
          <PressableArea
            key={id}
            role="checkbox"
            label={name}
            aria-checked={memberIds.value.includes(id)}
            onPress={() => memberIds.onChange(toggleItem(memberIds.value, id))}
          >
            <ListRow
              title={name}
              leading={<Avatar id={id} name={name} size={34} />}
              trailing={<CheckMark isChecked={memberIds.value.includes(id)} />}
              isInset={false}
              hasSeparator
            />
          </PressableArea>
        ))}
      </View>
      <Stepper
        label={t('outcome.guestLabel')}
        value={guestCount.value}
        limits={LIMITS.RecordOutcomeRequest.guestCount}
        onChange={guestCount.onChange}
      />
    </FormSheet>
  );
}
