import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormScreen } from '../../components/form/FormScreen';
import { SearchField } from '../../components/form/SearchField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { OfflineBanner } from '../../components/OfflineBanner';
import { LinkField } from '../../components/restaurant/LinkField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBackHandler } from '../../hooks/device/useBackHandler';
import { useConfirmDiscard } from '../../hooks/form/useConfirmDiscard';
import { useResolvedLink } from '../../hooks/restaurant/useResolvedLink';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { containsUrl } from './containsUrl';
import { DraftFields } from './DraftFields';
import { type Duplicate, DuplicateDialog } from './DuplicateDialog';
import { LinkStatus } from './LinkStatus';
import { PlaceSuggestions } from './PlaceSuggestions';
import { createDraft, type DraftPlace } from './restaurantDraft';
import { SearchResults } from './SearchResults';
import { useRestaurantDraft } from './useRestaurantDraft';
import { useTextDraft } from './useTextDraft';

type Mode = 'link' | 'search';

interface AddRestaurantFormProps {
  group: GroupResponse;
  initialLinkText: string;
  /** Shown above the controls of the first step. */
  children?: ReactNode;
}

export function AddRestaurantForm({
  group,
  initialLinkText,
  children,
}: AddRestaurantFormProps): ReactElement {
  const { t } = useTranslation('addRestaurant');
  const styles = useStyles();
  const navigation = useNavigation<RootScreenProps<'AddRestaurant'>['navigation']>();
  const isFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const { data: savedRestaurants = [] } = useListRestaurantsQuery({ groupId: group.id });
  const [mode, setMode] = useState<Mode>('link');
  const [linkText, setLinkText] = useState(initialLinkText);
  const [query, setQuery] = useState('');
  // A search result or manual entry, shown as a second step. A link's preview is under its field.
  const [selectedPlace, setSelectedPlace] = useState<DraftPlace>();
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);

  const link = useResolvedLink(group.id, linkText);
  const textDraft = useTextDraft(group.id, linkText, link);
  if (textDraft.searchQuery) {
    setQuery(textDraft.searchQuery);
    setLinkText('');
    setMode('search');
  }
  const pastedPlace = link.status === 'resolved' ? link.place : textDraft.place;
  const linkedPlace = mode === 'link' ? pastedPlace : undefined;
  const place = selectedPlace ?? linkedPlace;
  const { form, submit, submitAsDifferent, hasInput } = useRestaurantDraft(
    group.id,
    place,
    setDuplicate,
  );
  useBackHandler(selectedPlace !== undefined && isFocused, deselectPlace);

  function openDuplicate(restaurantId: string): void {
    setDuplicate(null);
    const params = { groupId: group.id, restaurantId };
    // Keeps this screen underneath while it holds typed text or search results.
    if (hasInput || mode === 'search') navigation.navigate('RestaurantDetail', params);
    else navigation.replace('RestaurantDetail', params);
  }

  function selectPlace(nextPlace: DraftPlace): void {
    Keyboard.dismiss();
    setSelectedPlace(nextPlace);
  }

  function selectSuggestion(suggestion: DraftPlace): void {
    selectPlace({ ...suggestion, suggestedName: textDraft.place?.suggestedName });
  }

  async function deselectPlace(): Promise<void> {
    if (hasInput && !(await confirmDiscard())) return;
    form.reset(createDraft(), { keepDirtyValues: false });
    setSelectedPlace(undefined);
  }

  function changeQuery(text: string): void {
    if (!containsUrl(text)) return setQuery(text);
    setLinkText(text);
    setMode('link');
  }

  function searchByName(): void {
    if (!containsUrl(linkText)) setQuery(linkText);
    setMode('search');
  }

  const header = (
    <>
      <ScreenHeader
        title={t('title')}
        {...(selectedPlace ? { onBack: deselectPlace } : { onClose: navigation.goBack })}
      />
      <OfflineBanner />
      {!selectedPlace && (
        <View style={styles.controls}>
          {children}
          <SegmentedControl<Mode>
            options={[
              { value: 'link', label: t('modes.link'), icon: faLink },
              { value: 'search', label: t('modes.search'), icon: faMagnifyingGlass },
            ]}
            value={mode}
            onChange={setMode}
          />
          {mode === 'search' && (
            <SearchField
              value={query}
              onChangeText={changeQuery}
              placeholder={t('search.placeholder')}
              autoFocus={query === ''}
            />
          )}
        </View>
      )}
    </>
  );
  const footer = place && (
    <>
      <FormError control={form.control} />
      <Button
        label={t('saveTo', { group: group.name })}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    // The key resets the scroll offset between the steps.
    <FormScreen key={selectedPlace ? 'draft' : 'source'} header={header} footer={footer}>
      {!selectedPlace && mode === 'link' && (
        <LinkField value={linkText} onChangeText={setLinkText} link={link} />
      )}
      {place && (
        <FormProvider {...form}>
          <DraftFields group={group} place={place}>
            {!selectedPlace && linkedPlace && (
              <PlaceSuggestions
                places={linkedPlace.suggestions ?? []}
                onSelect={selectSuggestion}
              />
            )}
          </DraftFields>
        </FormProvider>
      )}
      {!place && mode === 'link' && (
        <LinkStatus
          link={textDraft.isLoading ? { status: 'pending' } : link}
          onSearch={searchByName}
          onAddManually={() => selectPlace({})}
          onImport={(isGuideVisible) =>
            navigation.replace('ImportPlaces', { groupId: group.id, isGuideVisible })
          }
        />
      )}
      {!place && mode === 'search' && (
        <SearchResults
          group={group}
          query={query.trim()}
          savedRestaurants={savedRestaurants}
          onSelect={selectPlace}
          onSelectSaved={({ id }) => setDuplicate({ restaurantId: id, isCertain: true })}
          onPasteLink={() => setMode('link')}
          onAddManually={() => selectPlace({ suggestedName: query.trim() })}
        />
      )}
      <DuplicateDialog
        duplicate={duplicate}
        restaurant={savedRestaurants.find(({ id }) => id === duplicate?.restaurantId)}
        onOpen={openDuplicate}
        onSaveAnyway={() => {
          setDuplicate(null);
          submitAsDifferent();
        }}
        onClose={() => setDuplicate(null)}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
