import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/FormTextField';
import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import { normalizeForSearch } from '../../utils/text';
import { DETAIL_FIELDS, type EditValues, TRANSLATION_FIELDS } from './findChanges';

/** The branch, area and translated names of the enclosing `FormProvider`. */
export function DetailFields({ initialValues }: { initialValues: EditValues }): ReactElement {
  const { t } = useTranslation(['restaurants', 'restaurantDetail']);
  const createRules = useTextRules();
  const { control, getFieldState, setValue } = useFormContext<EditValues>();
  const name = useWatch({ control, name: 'name' });
  const isRenamed = normalizeForSearch(name) !== normalizeForSearch(initialValues.name);

  // A translation belongs to the old name, unless the user has looked at it since.
  useEffect(() => {
    for (const field of TRANSLATION_FIELDS) {
      if (!getFieldState(field).isTouched) setValue(field, isRenamed ? '' : initialValues[field]);
    }
  }, [getFieldState, initialValues, isRenamed, setValue]);

  return (
    <>
      {DETAIL_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`details.${field}`)}
          hint={t('restaurantDetail:fields.optional')}
          rules={createRules(LIMITS.UpdateRestaurantRequest[field])}
          characterLimit={LIMITS.UpdateRestaurantRequest[field].maxLength}
          autoCapitalize="words"
          returnKeyType="done"
        />
      ))}
    </>
  );
}
