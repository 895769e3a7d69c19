import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOpenServerPage } from '../../hooks/account/useOpenServerPage';
import { spacing } from '../../theme/tokens';

const PAGES = ['terms', 'privacy'] as const;

export function PolicyLinks(): ReactElement {
  const { t } = useTranslation('account');
  const openPage = useOpenServerPage();

  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signUp.consent')}
      </Text>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <Button
            key={page}
            variant="text"
            size="small"
            label={t(`pages.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
