import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { useDevice } from '../../device/DeviceContext';
import type { Language } from '../../i18n/language';
import type { AccountResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged, selectAppearance } from '../../store/preferencesSlice';
import { ChoiceRow } from './ChoiceRow';
import { PermissionAlert } from './PermissionAlert';
import { useUpdateSettings } from './useUpdateSettings';

/** Untranslated, so that a user can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文', ja: '日本語' };

export function PreferencesCard({ user }: { user: AccountResponse }): ReactElement {
  const { t } = useTranslation('settings');
  const device = useDevice();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const updateSettings = useUpdateSettings();

  return (
    <Card isPadded={false}>
      <ChoiceRow
        label={t('language')}
        icon={faLanguage}
        hue="blue"
        options={{ system: t('system'), ...LANGUAGE_NAMES }}
        value={user.language}
        onChange={(language) => updateSettings({ language })}
      />
      <ChoiceRow
        label={t('appearance.title')}
        icon={faMoon}
        hue="purple"
        options={{ system: t('system'), light: t('appearance.light'), dark: t('appearance.dark') }}
        value={appearance}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
      <SettingsRow
        label={t('autoCity.label')}
        icon={faLocationDot}
        hue="green"
        isOn={user.autoCity}
        onToggle={(autoCity) => updateSettings({ autoCity })}
      />
      {user.autoCity && (
        <PermissionAlert adapter={device.location} message={t('autoCity.denied')} />
      )}
    </Card>
  );
}
