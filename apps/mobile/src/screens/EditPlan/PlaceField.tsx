import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RestaurantSearchList } from '../../components/restaurant/RestaurantSearchList';
import { RestaurantTile } from '../../components/RestaurantTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { MessageRestaurant, RestaurantResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';

interface PlaceDescription {
  title: string;
  subtitle: string;
  leading: ReactElement;
}

interface PlaceFieldProps {
  groupId: string;
  restaurants: RestaurantResponse[];
  /** Null lets a vote choose. */
  restaurant: MessageRestaurant | null;
  canStartPoll: boolean;
  onChange: (restaurantId: string | null) => void;
}

export function PlaceField({
  groupId,
  restaurants,
  restaurant,
  canStartPoll,
  onChange,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('plan');
  const formatSubtitle = useRestaurantSubtitle(groupId);
  const [isChoosing, setIsChoosing] = useState(false);

  function describePlace(place: MessageRestaurant | null, size: number): PlaceDescription {
    return place
      ? {
          title: getFullName(place),
          subtitle: formatSubtitle(place),
          leading: <RestaurantTile restaurant={place} size={size} />,
        }
      : {
          title: t('form.byPoll'),
          subtitle: t('form.byPollHint'),
          leading: <IconTile icon={faSquarePollHorizontal} hue="blue" size={size} />,
        };
  }

  function renderChoice(place: MessageRestaurant | null): ReactElement {
    return (
      <ListRow
        {...describePlace(place, 40)}
        trailing={place?.id === restaurant?.id && <CheckMark isChecked />}
        hasSeparator
        onPress={() => {
          onChange(place?.id ?? null);
          setIsChoosing(false);
        }}
      />
    );
  }

  const selected = describePlace(restaurant, 48);
  return (
    <View style={styles.field}>
      <SectionTitle title={t('form.where')} />
      <Card variant="outlined" isPadded={false}>
        <ListRow
          {...selected}
          label={joinDetails([t('form.choosePlace'), selected.title])}
          trailing={
            <Text variant="labelStrong" color="primary">
              {t('form.change')}
            </Text>
          }
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <Sheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('form.choosePlace')}
        isScrollable={false}
      >
        <RestaurantSearchList
          restaurants={restaurants}
          header={canStartPoll ? renderChoice(null) : null}
          renderRow={renderChoice}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
