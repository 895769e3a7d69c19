import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../hooks/form/useSheetForm';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useSetNoteMutation } from '../../services/api/restaurantsApi';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { useToast } from '../overlay/ToastProvider';

interface NoteSheetProps {
  groupId: string;
  /** The sheet is closed while this is null. */
  restaurant: RestaurantResponse | null;
  onClose(): void;
}

export function NoteSheet({ groupId, restaurant, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'common']);
  const showToast = useToast();
  const createRules = useTextRules();
  const [setNote] = useSetNoteMutation();
  const form = useSheetForm(restaurant !== null, { text: restaurant?.note ?? '' });
  const { isDirty } = form.formState;
  const restaurantId = restaurant?.id;

  const submitNote = useFormSubmit(form, async (setNoteRequest) => {
    if (!restaurantId) return;
    if (isDirty) {
      const { note } = await setNote({ groupId, restaurantId, setNoteRequest }).unwrap();
      showToast({ message: t(note === null ? 'note.deleted' : 'note.saved') });
    }
    onClose();
  });

  return (
    <FormSheet
      isVisible={restaurant !== null}
      onClose={onClose}
      title={restaurant?.name ?? ''}
      control={form.control}
      onSubmit={submitNote}
    >
      <FormTextField
        control={form.control}
        name="text"
        rules={createRules(LIMITS.SetNoteRequest.text)}
        label={t('common:privateNote')}
        hint={t('common:onlyYouSeeIt')}
        placeholder={t('note.placeholder')}
        characterLimit={LIMITS.SetNoteRequest.text.maxLength}
        isPrivate
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
