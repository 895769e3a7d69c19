import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { navigationRef } from '../../navigation/navigationRef';
import { toApiError } from '../../services/api/apiError';
import { useSaveRestaurantMutation } from '../../services/api/restaurantsApi';
import { useAppDispatch } from '../../store/hooks';
import { placeSavedTo } from '../../store/sharedTextSlice';
import type { Duplicate } from './DuplicateDialog';
import {
  buildSaveRequest,
  createDraft,
  type DraftPlace,
  getPlaceKey,
  type RestaurantDraft,
} from './restaurantDraft';

interface DraftForm {
  form: UseFormReturn<RestaurantDraft>;
  hasInput: boolean;
  /** Saves `place` with the form's values, and closes the screen. */
  submit(): void;
  /** Like `submit`, although the place resembles a saved one. */
  submitAsDifferent(): void;
}

export function useRestaurantDraft(
  groupId: string,
  place: DraftPlace | undefined,
  onDuplicate: (duplicate: Duplicate) => void,
): DraftForm {
  const { t } = useTranslation('addRestaurant');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [saveRestaurant] = useSaveRestaurantMutation();
  // Typed values outlive a change of `place`, such as a chosen suggestion or a link being edited.
  const form = useForm({ values: createDraft(place), resetOptions: { keepDirtyValues: true } });
  const hasInput = Object.keys(form.formState.dirtyFields).length > 0;
  const leaveScreen = useDiscardGuard(hasInput);
  const placeKeyRef = useRef<string>(null);

  // They do not pass to another place.
  useEffect(() => {
    if (!place || getPlaceKey(place) === placeKeyRef.current) return;
    placeKeyRef.current = getPlaceKey(place);
    form.reset(createDraft(place), { keepDirtyValues: false });
  }, [form, place]);

  async function saveDraft(draft: RestaurantDraft, isDifferentPlace: boolean): Promise<void> {
    const saveRestaurantRequest = { ...buildSaveRequest(place ?? {}, draft), isDifferentPlace };
    const { data: restaurant, error } = await saveRestaurant({ groupId, saveRestaurantRequest });
    if (!restaurant) {
      const { restaurantId, isCertain } = toApiError(error);
      if (restaurantId) return onDuplicate({ restaurantId, isCertain: isCertain !== false });
      throw error;
    }
    dispatch(placeSavedTo(groupId));
    leaveScreen(navigation.goBack);
    showToast({
      message: t('saved', { name: restaurant.name }),
      action: {
        label: t('addAnother'),
        // The toast outlives this screen and its `navigation`.
        onPress: () => navigationRef.navigate('AddRestaurant', { groupId }),
      },
    });
  }

  const submit = useFormSubmit(form, (draft) => saveDraft(draft, false));
  const submitAsDifferent = useFormSubmit(form, (draft) => saveDraft(draft, true));
  return { form, hasInput, submit, submitAsDifferent };
}
