import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';

export function SafetyCard(): ReactElement {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <SettingsRow
        label={t('blockedList.title')}
        icon={faBan}
        hue="red"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <SettingsRow
        label={t('formerReviews.title')}
        icon={faStar}
        hue="orange"
        onPress={() => navigation.navigate('FormerReviews')}
      />
    </Card>
  );
}
