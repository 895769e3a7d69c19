import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormSheet } from '../../components/form/FormSheet';
import { useToast } from '../../components/overlay/ToastProvider';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { TagEditor } from '../../components/restaurant/TagEditor';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useUpdateRestaurantMutation } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getRestaurantTags, useTagLabel } from '../../utils/tags';

export function TagsSection({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const getTagLabel = useTagLabel();
  const showToast = useToast();
  const [updateRestaurant] = useUpdateRestaurantMutation();
  const [isEditing, setIsEditing] = useState(false);
  // The server applies the difference from these, which keeps another member's edit.
  const [previousTags, setPreviousTags] = useState(restaurant.tags);
  const form = useForm({ defaultValues: { tags: restaurant.tags } });
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const { isDirty } = form.formState;
  const hasTags = restaurant.tags.length > 0;

  function openEditor(): void {
    form.reset({ tags: restaurant.tags });
    setPreviousTags(restaurant.tags);
    setIsEditing(true);
  }

  const submit = useFormSubmit(form, async ({ tags }) => {
    if (isDirty) {
      const target = { groupId: group.id, restaurantId: restaurant.id };
      const updateRestaurantRequest = { tags, previousTags };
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
      <FormSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('tags.title')}
        message={t('tags.shared')}
        control={form.control}
        onSubmit={submit}
      >
        <TagEditor
          groupId={group.id}
          restaurantId={restaurant.id}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </FormSheet>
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
