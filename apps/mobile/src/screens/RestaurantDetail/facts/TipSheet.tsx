import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import { useTextRules } from '../../../hooks/form/useTextRules';
import { LIMITS } from '../../../services/api/generatedLimits';
import { type FactsSheetProps, useUpdateFacts } from './useUpdateFacts';

export function TipSheet(props: FactsSheetProps): ReactElement {
  const { group, restaurant, isVisible, onClose } = props;
  const { t } = useTranslation('facts');
  const createRules = useTextRules();
  const updateFacts = useUpdateFacts(props);
  const form = useSheetForm(isVisible, { tip: restaurant.tip ?? '' });
  const { isDirty } = form.formState;
  const submit = useFormSubmit(form, (values) => updateFacts(isDirty ? values : {}));

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('tip.title')}
      message={t('tip.shared', { group: group.name })}
      control={form.control}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="tip"
        rules={createRules(LIMITS.UpdateFactsRequest.tip)}
        label={t('tip.title')}
        isLabelHidden
        placeholder={t('tip.placeholder')}
        characterLimit={LIMITS.UpdateFactsRequest.tip.maxLength}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
