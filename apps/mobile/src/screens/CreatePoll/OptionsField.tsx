import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FilterChips } from '../../components/filter/FilterChips';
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
import { getFullName } from '../../utils/restaurantName';
import { toggleItem } from '../../utils/toggleItem';
import { OptionSheet, type OptionSelection } from './OptionSheet';
import type { OptionDraw } from './useOptionDraw';

const { minItems: min, maxItems: max } = LIMITS.CreatePollRequest.restaurantIds;

interface OptionsFieldProps extends OptionSelection {
  isInvalid: boolean;
  draw: OptionDraw;
}

export function OptionsField({ isInvalid, draw, ...selection }: OptionsFieldProps): ReactElement {
  const { groupId, restaurants, selectedIds, onChange } = selection;
  const { t } = useTranslation('poll');
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const { isActive, matches } = useRestaurantFilter(groupId);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = selectedIds.flatMap((id) => restaurants.find((row) => row.id === id) ?? []);
  const rangeHint = t('create.optionRange', { min, max });
  useAnnouncement(isInvalid ? rangeHint : null);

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
          isLoading={draw.isDrawing}
          isDisabled={matches.length === 0}
          onPress={() => draw.drawOptions(selectedIds.length)}
          style={styles.button}
        />
      </View>
      <View style={styles.chips}>
        <FilterChips groupId={groupId} isStandalone />
      </View>
      {isActive && (
        <Text variant="caption" color="textSecondary">
          {t(matches.length < min ? 'create.drawTooFew' : 'create.drawFiltered', {
            matchCount: matches.length,
            min,
          })}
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
  // The chips scroll to the edges of the screen.
  chips: { marginHorizontal: -spacing.screen },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
