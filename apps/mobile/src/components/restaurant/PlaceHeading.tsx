import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type PlaceNames, useTranslatedName } from '../../hooks/restaurant/useTranslatedName';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/text';
import { Text } from '../Text';

interface PlaceHeadingProps {
  place: PlaceNames & { branch?: string | null };
  details: string;
  variant: 'title' | 'cardTitle';
}

/** The local name, then the name in the user's language and the branch, then `details`. */
export function PlaceHeading({ place, details, variant }: PlaceHeadingProps): ReactElement {
  const styles = useStyles();
  const getTranslatedName = useTranslatedName();
  const secondaryName = joinDetails([getTranslatedName(place), place.branch]);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} selectable>
        {place.name}
      </Text>
      {secondaryName !== '' && <Text variant="bodySmall">{secondaryName}</Text>}
      {details !== '' && (
        <Text variant="label" color="textSecondary" style={styles.details}>
          {details}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xxs },
  details: { fontWeight: '400' },
}));
