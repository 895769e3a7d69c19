import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import type { OutgoingPhoto } from '../../store/outboxSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';
import { MediaHeader } from './MediaOverlay';

export const MAX_ALBUM_SIZE = LIMITS.SendPhotoRequest.photoKeys.maxItems;
const TILE_SIZE = 52;

interface AlbumEditorProps {
  title: string;
  submitLabel: string;
  photos: OutgoingPhoto[];
  caption: string;
  /** More photos are about to be added. */
  isPreparing: boolean;
  onCaptionChange(caption: string): void;
  onRemove(photo: OutgoingPhoto): void;
  onOpenCamera(): void;
  onOpenLibrary(): void;
  onSubmit(): void;
}

export function AlbumEditor({
  title,
  submitLabel,
  photos,
  caption,
  isPreparing,
  onCaptionChange,
  onRemove,
  onOpenCamera,
  onOpenLibrary,
  onSubmit,
}: AlbumEditorProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const captionError = useTextRules()(LIMITS.SendPhotoRequest.caption).validate(caption);
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedPhoto = photos[chosenIndex] ?? photos.at(-1);
  const addProps = {
    shape: 'square',
    isDisabled: isPreparing || photos.length >= MAX_ALBUM_SIZE,
  } as const;

  return (
    <>
      <MediaHeader
        title={title}
        subtitle={t('composer.count', { selected: photos.length, max: MAX_ALBUM_SIZE })}
        right={
          selectedPhoto && (
            <IconButton
              icon={faTrash}
              label={t('composer.remove')}
              variant="onMedia"
              onPress={() => onRemove(selectedPhoto)}
            />
          )
        }
      />
      <View style={styles.preview}>
        {selectedPhoto && (
          <Image
            source={{ uri: selectedPhoto.uri }}
            contentFit="contain"
            accessible
            accessibilityLabel={t('photo')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!selectedPhoto && isPreparing && (
          <ActivityIndicator aria-label={t('composer.preparing')} />
        )}
        {!selectedPhoto && !isPreparing && <Text color="textSecondary">{t('composer.empty')}</Text>}
      </View>
      <View style={styles.tray}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tiles}
        >
          {photos.map((photo, index) => (
            <PressableArea
              key={photo.id}
              role="radio"
              label={t('photoAt', { position: index + 1, total: photos.length })}
              aria-checked={photo === selectedPhoto}
              onPress={() => setChosenIndex(index)}
              style={[styles.tile, photo === selectedPhoto && styles.selectedTile]}
            >
              <Image source={{ uri: photo.uri }} accessibilityLabel="" style={styles.tileImage} />
            </PressableArea>
          ))}
        </ScrollView>
        <IconButton {...addProps} icon={faCamera} label={t('take')} onPress={onOpenCamera} />
        <IconButton
          {...addProps}
          icon={faImages}
          label={t('chooseFromLibrary')}
          onPress={onOpenLibrary}
        />
      </View>
      <View style={styles.footer}>
        <TextField
          label={t('composer.caption')}
          isLabelHidden
          placeholder={t('composer.caption')}
          value={caption}
          onChangeText={onCaptionChange}
          error={captionError}
          enterKeyHint="done"
          style={styles.caption}
        />
        <Button
          label={submitLabel}
          isLoading={isPreparing}
          isDisabled={photos.length === 0 || captionError !== undefined}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingRight: spacing.screen,
  },
  tiles: { gap: spacing.xxs, paddingLeft: spacing.md },
  tile: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.mediaBackground,
    borderRadius: radii.control,
  },
  selectedTile: { borderColor: colors.onFill },
  tileImage: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  caption: { flex: 1 },
}));
