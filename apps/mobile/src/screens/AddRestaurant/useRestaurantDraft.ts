import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { navigationRef } from '../../navigation/navigationRef';
import { toApiError } from '../../services/api/apiError';
import { useSaveRestaurantMutation } from '../../services/api/restaurantsApi';
import {
  buildSaveRequest,
  createDraft,
  type DraftPlace,
  type RestaurantDraft,
} from './restaurantDraft';

interface DraftForm {
  form: UseFormReturn<RestaurantDraft>;
  hasInput: boolean;
  /** Saves `place` with the form's values, and closes the screen. */
  submit(): void;
}

export function useRestaurantDraft(
  groupId: string,
  place: DraftPlace | undefined,
  onDuplicate: (restaurantId: string) => Promise<void>,
): DraftForm {
  const { t } = useTranslation('addRestaurant');
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveRestaurant] = useSaveRestaurantMutation();
  // Typed values outlive a change of `place`, such as a corrected link.
  const form = useForm({ values: createDraft(place), resetOptions: { keepDirtyValues: true } });
  const hasInput = Object.keys(form.formState.dirtyFields).length > 0;
  const leaveScreen = useDiscardGuard(hasInput);

  const submit = useFormSubmit(form, async (draft) => {
    const saveRestaurantRequest = buildSaveRequest(place ?? {}, draft);
    const { data: restaurant, error } = await saveRestaurant({ groupId, saveRestaurantRequest });
    if (!restaurant) {
      const { restaurantId } = toApiError(error);
      if (restaurantId) return void onDuplicate(restaurantId);
      throw error;
    }
    leaveScreen(navigation.goBack);
    showToast({
      message: t('saved', { name: restaurant.name }),
      action: {
        label: t('addAnother'),
        // The toast outlives this screen and its `navigation`.
        onPress: () => navigationRef.navigate('AddRestaurant', { groupId }),
      },
    });
  });

  return { form, hasInput, submit };
}
