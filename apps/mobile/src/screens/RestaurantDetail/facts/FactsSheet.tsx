import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../../hooks/form/useSheetForm';
import { useTextRules } from '../../../hooks/form/useTextRules';
import { LIMITS } from '../../../services/api/generatedLimits';
import { DIETS } from '../../../utils/diets';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { formatPriceBand, PRICE_BANDS } from '../../../utils/price';
import { toggleItem } from '../../../utils/toggleItem';
import { type FactsSheetProps, useUpdateFacts } from './useUpdateFacts';

export function FactsSheet(props: FactsSheetProps): ReactElement {
  const { group, restaurant, isVisible, onClose } = props;
  const { t } = useTranslation('facts');
  const createRules = useTextRules();
  const updateFacts = useUpdateFacts(props);
  const form = useSheetForm(isVisible, {
    priceBand: restaurant.priceBand ?? null,
    diets: restaurant.diets ?? [],
    phone: restaurant.phone ?? '',
    website: restaurant.website ?? '',
  });
  const { control } = form;
  const { field: price } = useController({ control, name: 'priceBand' });
  const { field: diets } = useController({ control, name: 'diets' });

  const submit = useFormSubmit(form, (values) =>
    updateFacts(pickChangedValues(values, form.formState.defaultValues)),
  );

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('details.title')}
      message={t('details.shared')}
      control={control}
      onSubmit={submit}
    >
      <ChipGroup title={t('price.title')}>
        {PRICE_BANDS.map((band) => (
          <Chip
            key={band}
            label={formatPriceBand(band, group.city.countryCode) ?? ''}
            accessibilityLabel={t(`price.${band}`)}
            isSelected={price.value === band}
            onPress={() => price.onChange(price.value === band ? null : band)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('diets.title')}>
        {DIETS.map((diet) => (
          <Chip
            key={diet}
            label={t(`diets.${diet}`)}
            isSelected={diets.value.includes(diet)}
            onPress={() => diets.onChange(toggleItem(diets.value, diet))}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="phone"
        rules={createRules(LIMITS.UpdateFactsRequest.phone)}
        label={t('phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="website"
        rules={createRules(LIMITS.UpdateFactsRequest.website)}
        label={t('website')}
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
