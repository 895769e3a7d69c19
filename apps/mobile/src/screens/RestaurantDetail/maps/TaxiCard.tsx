import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { Separator } from '../../../components/Separator';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { FactsSheetProps } from '../facts/useUpdateFacts';
import { buildTaxiText } from './taxiText';

/** The local name and address, large enough to read from the front seat. */
export function TaxiCard({ group, restaurant, isVisible, onClose }: FactsSheetProps): ReactElement {
  const { t } = useTranslation(['facts', 'common']);
  const styles = useStyles();
  const { request, name, address } = buildTaxiText(restaurant, group.city.countryCode);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('taxi.title')}
      message={restaurant.address ? undefined : t('taxi.noAddress')}
      isScrollable={false}
      footer={<Button label={t('common:done')} variant="neutral" onPress={onClose} />}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="title" color="primary">
          {request}
        </Text>
        <Text maxFontSizeMultiplier={1} style={styles.name}>
          {name}
        </Text>
        <Separator />
        {address && (
          <Text variant="display" maxFontSizeMultiplier={1} style={styles.address}>
            {address}
          </Text>
        )}
        {restaurant.phone && (
          <Text variant="title" color="textSecondary">
            {restaurant.phone}
          </Text>
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  name: { fontSize: 44, lineHeight: 56, fontWeight: '700' },
  address: { lineHeight: 46, fontWeight: '500' },
}));
