import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NoteChip } from '../../components/NoteChip';
import { SelectablePlaceRow } from '../../components/restaurant/SelectablePlaceRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { Text } from '../../components/Text';
import { useCityName } from '../../hooks/group/useCityName';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import { useRestaurant } from '../../hooks/restaurant/useRestaurant';
import { spacing } from '../../theme/tokens';
import { getFullName } from '../../utils/restaurantName';
import { getRestaurantTags, resolveTag, useTagLabel } from '../../utils/tags';
import { joinDetails } from '../../utils/text';
import { isSelectable, needsName, type ReviewRow } from './review';

interface ReviewRowViewProps {
  groupId: string;
  row: ReviewRow;
  isSelected: boolean;
  onToggle(): void;
  /** Set if the file gives the row no name. */
  onName?(): void;
}

function useRowSubtitle(groupId: string, row: ReviewRow, tags: string[]): string {
  const { t } = useTranslation(['imports', 'restaurants']);
  const getAreaName = useAreaName();
  const getCityName = useCityName();
  const getTagLabel = useTagLabel();
  const saved = useRestaurant(groupId, row.restaurantId ?? '');
  const { place, reason, city } = row;

  const resemblance = saved && t('reasons.resembles', { name: getFullName(saved) });
  if (reason === 'likely_saved' && resemblance) return resemblance;
  if (reason) return t(`reasons.${reason}`);
  const pin = place.lat === null ? t('restaurants:noPin') : t('review.hasPin');
  const location = city ? getCityName(city) : (getAreaName(place) ?? place.address ?? pin);
  return joinDetails([...tags.slice(0, 2).map(getTagLabel), location, resemblance]);
}

export function ReviewRowView({
  groupId,
  row,
  isSelected,
  onToggle,
  onName,
}: ReviewRowViewProps): ReactElement {
  const { t } = useTranslation('imports');
  const place = { ...row.place, tags: row.tags.map(resolveTag) };
  const subtitle = useRowSubtitle(groupId, row, getRestaurantTags(place));
  const name = place.name && getFullName({ ...place, name: place.name });
  const details = (
    <>
      {row.note !== '' && <NoteChip text={row.note} style={styles.note} />}
      {row.isIncomplete && (
        <Text variant="caption" color="error">
          {t('review.incomplete')}
        </Text>
      )}
    </>
  );

  if (needsName(row)) {
    return (
      <ListRow
        title={t('name.title')}
        subtitle={subtitle}
        leading={<IconTile icon={faLocationDot} hue="blue" size={40} />}
        trailing={<Icon icon={faPen} size={16} color="primary" />}
        onPress={onName}
        hasSeparator
      >
        {details}
      </ListRow>
    );
  }
  if (!name || !isSelectable(row)) {
    return (
      <ListRow
        title={name ?? row.sourceText ?? t('review.unnamed')}
        subtitle={subtitle}
        leading={<RestaurantTile restaurant={place} size={40} />}
        hasSeparator
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <SelectablePlaceRow
          place={place}
          title={name}
          subtitle={subtitle}
          isSelected={isSelected}
          onToggle={onToggle}
        >
          {details}
        </SelectablePlaceRow>
      </View>
      {onName && (
        <IconButton
          icon={faPen}
          label={t('name.edit', { name })}
          variant="plain"
          onPress={onName}
          style={styles.edit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  edit: { marginRight: spacing.xs },
  note: { marginTop: spacing.xxs },
});
