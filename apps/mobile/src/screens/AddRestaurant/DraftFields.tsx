import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { PlaceFields } from '../../components/restaurant/PlaceFields';
import { PlaceHeading } from '../../components/restaurant/PlaceHeading';
import { PlaceMap } from '../../components/restaurant/PlaceMap';
import { TagEditor } from '../../components/restaurant/TagEditor';
import { Text } from '../../components/Text';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useCityName } from '../../hooks/group/useCityName';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import type { GroupResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { computeDistanceMeters, formatDistance, isOutsideCity } from '../../utils/distance';
import { formatPriceBand } from '../../utils/price';
import { useTagLabel } from '../../utils/tags';
import { joinDetails } from '../../utils/text';
import { getHost } from '../../utils/url';
import type { DraftPlace, RestaurantDraft } from './restaurantDraft';

const NOTE_LIMITS = LIMITS.SaveRestaurantRequest.note;

interface DraftFieldsProps {
  group: GroupResponse;
  place: DraftPlace;
  /** Shown above the place, where a small screen needs no scrolling. */
  children?: ReactNode;
}

/** The preview of `place`, or its fields if it has no name, followed by the note and the tags. */
export function DraftFields({ group, place, children }: DraftFieldsProps): ReactElement {
  const { t } = useTranslation(['addRestaurant', 'restaurantDetail', 'restaurants', 'common']);
  const styles = useStyles();
  const getAreaName = useAreaName();
  const getCityName = useCityName();
  const getTagLabel = useTagLabel();
  const createRules = useTextRules();
  const { control } = useFormContext<RestaurantDraft>();
  const { field: tagsField, fieldState: tagsState } = useController({ control, name: 'tags' });
  const { city } = group;
  const { name, cuisine } = place;
  const distanceMeters = computeDistanceMeters(city, place) ?? 0;
  const price = formatPriceBand(place.priceBand, city.countryCode);
  const sharedDetails = joinDetails([price, place.sourceUrl && getHost(place.sourceUrl)]);
  const taggedPlace = { ...place, tags: tagsField.value };

  return (
    <>
      {isOutsideCity(place, city) && (
        <InlineAlert
          tone="warning"
          message={t('farFromCity', {
            distance: formatDistance(distanceMeters),
            city: getCityName(city),
          })}
        />
      )}
      {!name && !place.suggestedName && place.sourceUrl && (
        <InlineAlert tone="info" message={t('link.nameMissing')} />
      )}
      {children}
      {name ? (
        <Card isPadded={false}>
          <PlaceMap place={{ ...taggedPlace, name }} city={city} style={styles.map} />
          <View style={styles.heading}>
            <PlaceHeading
              place={place}
              variant="cardTitle"
              details={joinDetails([
                cuisine && getTagLabel(cuisine),
                place.address ?? getAreaName(place),
                price,
              ])}
            />
          </View>
        </Card>
      ) : (
        <PlaceFields group={group} restaurant={taggedPlace} />
      )}
      {!name && sharedDetails !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          {t('shared.details', { details: sharedDetails })}
        </Text>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('common:privateNote')}
        hint={t('common:onlyYouSeeIt')}
        placeholder={t('restaurants:note.placeholder')}
        rules={createRules(NOTE_LIMITS)}
        characterLimit={NOTE_LIMITS.maxLength}
        isPrivate
        multiline
        inputStyle={styles.note}
      />
      <View>
        <Text role="heading" variant="label">
          {t('restaurantDetail:tags.title')}
        </Text>
        <TagEditor
          groupId={group.id}
          value={tagsField.value}
          error={tagsState.error?.message}
          onChange={tagsField.onChange}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  map: { height: 140 },
  heading: { padding: spacing.lg },
  note: { minHeight: 68 },
}));
