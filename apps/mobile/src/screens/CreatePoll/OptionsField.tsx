import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import { LIMITS } from '../../services/api/generatedLimits';
import { spacing } from '../../theme/tokens';
import { drawSample } from '../../utils/drawSample';
import { getFullName } from '../../utils/restaurantName';
import { toggleItem } from '../../utils/toggleItem';
import { OptionSheet, type OptionSelection } from './OptionSheet';

const { minItems: min, maxItems: max } = LIMITS.CreatePollRequest.restaurantIds;
const DEFAULT_DRAW_SIZE = 3;

interface OptionsFieldProps extends OptionSelection {
  isInvalid: boolean;
}

export function OptionsField({ isInvalid, ...selection }: OptionsFieldProps): ReactElement {
  const { groupId, restaurants, selectedIds, onChange } = selection;
  const { t } = useTranslation('poll');
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const { isActive, matches } = useRestaurantFilter(groupId);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = selectedIds.flatMap((id) => restaurants.find((row) => row.id === id) ?? []);
  const isDrawFiltered = isActive && matches.length >= min;
  const rangeHint = t('create.optionRange', { min, max });
  useAnnouncement(isInvalid ? rangeHint : null);

  function drawOptions(): void {
    const drawSize = Math.max(DEFAULT_DRAW_SIZE, selectedIds.length);
    onChange(drawSample(isDrawFiltered ? matches : restaurants, drawSize).map(({ id }) => id));
  }

  return (
    <View style={styles.field}>
      <SectionTitle
        title={t('create.options')}
        right={
          <Text variant="caption" color="textSecondary">
            {t('create.selectedCount', { selectedCount: options.length, max })}
          </Text>
        }
      />
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          icon={faListCheck}
          label={t('create.choose')}
          onPress={() => setIsChoosing(true)}
          style={styles.button}
        />
        <Button
          variant="tinted"
          icon={faDice}
          label={t('create.draw')}
          onPress={drawOptions}
          style={styles.button}
        />
      </View>
      {isDrawFiltered && (
        <Text variant="caption" color="textSecondary">
          {t('create.drawFiltered', { matchCount: matches.length })}
        </Text>
      )}
      {options.length > 0 && (
        <Card variant="outlined" isPadded={false}>
          {options.map((restaurant, index) => (
            <ListRow
              key={restaurant.id}
              title={getFullName(restaurant)}
              subtitle={formatSubtitle(restaurant)}
              leading={<RestaurantTile restaurant={restaurant} size={40} />}
              hasSeparator={index < options.length - 1}
              action={
                <IconButton
                  variant="plain"
                  icon={faXmark}
                  label={t('create.removeOption', { name: getFullName(restaurant) })}
                  onPress={() => onChange(toggleItem(selectedIds, restaurant.id))}
                />
              }
            />
          ))}
        </Card>
      )}
      {options.length < min && (
        <Text
          role={isInvalid ? 'alert' : undefined}
          variant="caption"
          color={isInvalid ? 'error' : 'textSecondary'}
        >
          {rangeHint}
        </Text>
      )}
      <OptionSheet {...selection} isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
