import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { Coordinate } from '../../device/types';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useAppStore } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getCoordinate, type OptionalCoordinate } from '../../utils/distance';
import type { TaggedRestaurant } from '../../utils/tags';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { Sheet } from '../overlay/Sheet';
import { PinLinkField } from './PinLinkField';
import { PlaceMap } from './PlaceMap';
import { useLocateUser } from './useLocateUser';

export interface PinPickerProps {
  place: TaggedRestaurant & OptionalCoordinate & { name: string };
  group: GroupResponse;
  /** Replaces the texts, which are about a restaurant's pin. */
  texts?: { title: string; hint: string; confirm: string };
  /** If it rejects, the sheet stays open and shows the error. */
  onConfirm(coordinate: Coordinate): Promise<void> | void;
  onClose(): void;
}

export function PinSheet({
  isVisible,
  ...pickerProps
}: PinPickerProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const { map } = useDevice();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={pickerProps.onClose}
      title={pickerProps.texts?.title ?? t('pin.title')}
      message={
        map.isAvailable ? (pickerProps.texts?.hint ?? t('pin.hint')) : t('pin.hintWithoutMap')
      }
      isScrollable={false}
    >
      <PinPicker {...pickerProps} />
    </Sheet>
  );
}

function PinPicker({ place, group, texts, onConfirm, onClose }: PinPickerProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const store = useAppStore();
  const { locateUser, isLocating } = useLocateUser();
  // Keys the map, which must frame the pin again after a lookup but not after a press.
  const [lookupCount, setLookupCount] = useState(0);
  const form = useForm({ defaultValues: { coordinate: getCoordinate(place) } });
  const coordinate = useWatch({ control: form.control, name: 'coordinate' });

  const submit = useFormSubmit(form, async () => {
    if (coordinate) await onConfirm(coordinate);
    onClose();
  });

  function showFoundPin(foundCoordinate: Coordinate | null): void {
    form.setValue('coordinate', foundCoordinate);
    setLookupCount(lookupCount + 1);
  }

  async function moveToUser(): Promise<void> {
    if (await locateUser()) showFoundPin(selectUserCoordinate(store.getState()));
  }

  return (
    <View style={styles.content}>
      <PinLinkField groupId={group.id} onFind={showFoundPin} />
      <PlaceMap
        key={lookupCount}
        place={{ ...place, ...coordinate }}
        city={group.city}
        onMapPress={(pressedCoordinate) => form.setValue('coordinate', pressedCoordinate)}
        style={styles.map}
      />
      <FormError control={form.control} />
      <Button
        label={t('pin.useLocation')}
        icon={faLocationCrosshairs}
        variant="tinted"
        isLoading={isLocating}
        onPress={moveToUser}
      />
      <Button
        label={texts?.confirm ?? t('pin.confirm')}
        isDisabled={!coordinate}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  content: { flex: 1, gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  map: { flex: 1, borderRadius: radii.card },
}));
