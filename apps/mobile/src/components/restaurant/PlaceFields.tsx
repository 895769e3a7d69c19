import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../../device/types';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { GroupResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { TaggedRestaurant } from '../../utils/tags';
import { FormTextField } from '../form/FormTextField';
import { PinButton } from './PinButton';
import { PlaceMap } from './PlaceMap';

const FIELD_LIMITS = LIMITS.PlaceInput;

export interface PlaceValues {
  name: string;
  address: string;
  coordinate: Coordinate | null;
}

interface PlaceFieldsProps {
  group: GroupResponse;
  /** Selects the marker's icon. */
  restaurant: TaggedRestaurant;
}

/** The name, address and pin fields of the enclosing `FormProvider`. */
export function PlaceFields({ group, restaurant }: PlaceFieldsProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const createRules = useTextRules();
  const { control, setFocus, setValue } = useFormContext<PlaceValues>();
  const coordinate = useWatch({ control, name: 'coordinate' });
  const { cuisine, tags } = restaurant;
  const place = { cuisine, tags, name: t('pin.title'), ...coordinate };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        rules={createRules(FIELD_LIMITS.name)}
        characterLimit={FIELD_LIMITS.name.maxLength}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        hint={t('fields.optional')}
        rules={createRules(FIELD_LIMITS.address)}
        characterLimit={FIELD_LIMITS.address.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {coordinate && <PlaceMap place={place} city={group.city} style={styles.map} />}
      <PinButton
        place={place}
        group={group}
        onConfirm={(pin) => setValue('coordinate', pin, { shouldDirty: true })}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  map: { height: 140, borderRadius: radii.card },
}));
