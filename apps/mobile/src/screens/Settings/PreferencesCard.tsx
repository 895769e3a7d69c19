import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { useDevice } from '../../device/DeviceContext';
import { LANGUAGE_NAMES } from '../../i18n/language';
import type { AccountResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  appearanceChanged,
  languageChosen,
  selectAppearance,
  selectLanguageSetting,
} from '../../store/preferencesSlice';
import { AccountSwitchRow } from './AccountSwitchRow';
import { ChoiceRow } from './ChoiceRow';
import { PermissionAlert } from './PermissionAlert';

export function PreferencesCard({ user }: { user: AccountResponse }): ReactElement {
  const { t } = useTranslation('settings');
  const device = useDevice();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguageSetting);
  const appearance = useAppSelector(selectAppearance);

  return (
    <Card isPadded={false}>
      <ChoiceRow
        label={t('language')}
        icon={faLanguage}
        hue="blue"
        options={{ system: t('system'), ...LANGUAGE_NAMES }}
        value={language}
        onChange={(value) => dispatch(languageChosen(value))}
      />
      <ChoiceRow
        label={t('appearance.title')}
        icon={faMoon}
        hue="purple"
        options={{ system: t('system'), light: t('appearance.light'), dark: t('appearance.dark') }}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
      <AccountSwitchRow
        user={user}
        field="autoCity"
        label={t('autoCity.label')}
        icon={faLocationDot}
        hue="green"
      />
      {user.autoCity && (
        <PermissionAlert adapter={device.location} message={t('autoCity.denied')} />
      )}
    </Card>
  );
}
