import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY } from '../../theme/tokens';
import type { TaggedRestaurant } from '../../utils/tags';
import { joinDetails } from '../../utils/text';
import { CheckMark } from '../CheckMark';
import { ListRow } from '../ListRow';
import { PressableArea } from '../PressableArea';
import { RestaurantTile } from '../RestaurantTile';

interface SelectablePlaceRowProps {
  place: TaggedRestaurant;
  title: string;
  subtitle: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onToggle(): void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function SelectablePlaceRow({
  place,
  title,
  subtitle,
  isSelected,
  isDisabled = false,
  onToggle,
  children,
}: SelectablePlaceRowProps): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isSelected}
      label={joinDetails([title, subtitle])}
      isDisabled={isDisabled}
      onPress={() => onToggle()}
      style={isDisabled && styles.disabled}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<RestaurantTile restaurant={place} size={40} />}
        trailing={<CheckMark isChecked={isSelected} />}
        hasSeparator
      >
        {children}
      </ListRow>
    </PressableArea>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
