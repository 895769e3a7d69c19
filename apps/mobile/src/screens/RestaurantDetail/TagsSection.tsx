import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormError } from '../../components/FormError';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { TagEditor } from '../../components/restaurant/TagEditor';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateRestaurantMutation } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getRestaurantTags, useTagLabel } from '../../utils/tags';

export function TagsSection({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const styles = useStyles();
  const getTagLabel = useTagLabel();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({ defaultValues: { tags: restaurant.tags } });
  const { field } = useController({ control: form.control, name: 'tags' });
  const { isDirty, isSubmitting } = form.formState;
  const hasTags = restaurant.tags.length > 0;

  function openEditor(): void {
    form.reset({ tags: restaurant.tags });
    setIsEditing(true);
  }

  async function cancelEditing(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsEditing(false);
  }

  const submit = useFormSubmit(form, async (updateRestaurantRequest) => {
    if (isDirty) {
      const target = { groupId: group.id, restaurantId: restaurant.id };
      await updateRestaurant({ ...target, updateRestaurantRequest }).unwrap();
      showToast({ message: t('tags.saved') });
    }
    setIsEditing(false);
  });

  return (
    <View style={styles.tags}>
      {getRestaurantTags(restaurant).map((tag) => (
        <View key={tag} style={styles.tag}>
          <Chip label={getTagLabel(tag)} />
        </View>
      ))}
      <Button
        label={t(hasTags ? 'tags.edit' : 'tags.add')}
        icon={hasTags ? faPen : faPlus}
        variant="text"
        size="small"
        onPress={openEditor}
      />
      <Sheet
        isVisible={isEditing}
        onClose={cancelEditing}
        title={t('tags.title')}
        message={t('tags.shared')}
        footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
      >
        <TagEditor groupId={group.id} value={field.value} onChange={field.onChange} />
        <FormError control={form.control} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  tag: { paddingVertical: spacing.xs },
}));
