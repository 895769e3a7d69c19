import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import type { ReviewResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useDeleteReviewMutation, useSetReviewMutation } from '../../services/api/restaurantsApi';
import { Button } from '../Button';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { StarInput } from '../form/StarInput';
import { InlineAlert } from '../InlineAlert';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';
import type { GroupRestaurantProps } from './RestaurantLoader';

const FIELD_LIMITS = LIMITS.SetReviewRequest;
const NO_RATING = 0;
/** In a group of this size, a reader knows the author of any review that is not their own. */
const MAX_REVEALING_MEMBER_COUNT = 2;

export interface ReviewDraft {
  /** The star whose press opened the sheet. */
  rating?: number;
}

interface ReviewSheetProps extends GroupRestaurantProps {
  ownReview: ReviewResponse | null;
  /** The sheet is closed while this is null. */
  draft: ReviewDraft | null;
  onClose(): void;
}

export function ReviewSheet({
  group,
  restaurant,
  ownReview,
  draft,
  onClose,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const showToast = useToast();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const createRules = useTextRules();
  const [setReview] = useSetReviewMutation();
  const [deleteReview, { isLoading: isDeleting }] = useDeleteReviewMutation();
  const form = useForm({ defaultValues: { rating: NO_RATING, comment: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'rating',
    rules: { min: { value: FIELD_LIMITS.rating.minimum, message: t('reviews.ratingRequired') } },
  });
  const target = { groupId: group.id, restaurantId: restaurant.id };

  // Runs only on opening, so that a refetch of `ownReview` does not replace typed text.
  const loadReview = useEffectEvent(() => {
    form.reset({ rating: ownReview?.rating ?? NO_RATING, comment: ownReview?.comment ?? '' });
    // The star that opened the sheet is an unsaved change.
    if (draft?.rating) form.setValue('rating', draft.rating, { shouldDirty: true });
  });
  useEffect(() => {
    if (draft) loadReview();
  }, [draft]);

  const submit = useFormSubmit(form, async (setReviewRequest) => {
    await setReview({ ...target, setReviewRequest }).unwrap();
    showToast({ message: t('reviews.saved') });
    onClose();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteMessage', { name: restaurant.name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      icon: faTrash,
    });
    if (!isConfirmed) return;
    const { error } = await deleteReview(target);
    if (error) return form.setError('root', { message: getErrorMessage(error) });
    showToast({ message: t('reviews.deleted') });
    onClose();
  }

  return (
    <FormSheet
      isVisible={draft !== null}
      onClose={onClose}
      title={restaurant.name}
      message={t('reviews.anonymous')}
      control={form.control}
      onSubmit={submit}
    >
      {group.memberCount <= MAX_REVEALING_MEMBER_COUNT && (
        <InlineAlert tone="warning" message={t('reviews.smallGroup')} />
      )}
      <StarInput
        label={t('reviews.own')}
        value={field.value}
        onChange={field.onChange}
        style={styles.stars}
      />
      {fieldState.error?.message && <InlineAlert message={fieldState.error.message} />}
      <FormTextField
        control={form.control}
        name="comment"
        label={t('reviews.comment')}
        hint={t('fields.optional')}
        placeholder={t('reviews.commentPlaceholder')}
        rules={createRules(FIELD_LIMITS.comment)}
        characterLimit={FIELD_LIMITS.comment.maxLength}
        multiline
      />
      {ownReview && (
        <Button
          label={t('reviews.delete')}
          variant="destructiveText"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ stars: { alignSelf: 'center' } });
