import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { useOpenServerPage } from '../../hooks/account/useOpenServerPage';

const PAGES = [
  { page: 'support', icon: faCircleQuestion, hue: 'teal' },
  { page: 'privacy', icon: faShieldHalved, hue: 'blue' },
  { page: 'terms', icon: faFileLines, hue: 'purple' },
] as const;

export function AboutCard(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  const openPage = useOpenServerPage();

  return (
    <Card isPadded={false}>
      {PAGES.map(({ page, icon, hue }) => (
        <SettingsRow
          key={page}
          label={t(`account:pages.${page}`)}
          icon={icon}
          hue={hue}
          onPress={() => openPage(page)}
        />
      ))}
      <SettingsRow
        label={t('attributions.title')}
        icon={faDatabase}
        hue="brown"
        onPress={() => navigation.navigate('Attributions')}
      />
    </Card>
  );
}
