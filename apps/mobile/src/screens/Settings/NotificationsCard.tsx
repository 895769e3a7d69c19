import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { useDevice } from '../../device/DeviceContext';
import type { AccountResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  instantNotificationsToggled,
  selectHasInstantNotifications,
} from '../../store/instantNotificationsSlice';
import { AccountSwitchRow } from './AccountSwitchRow';
import { PermissionAlert } from './PermissionAlert';

const TOGGLES = [
  { field: 'notifyPlans', labelKey: 'notifications.plans', icon: faCalendarDay, hue: 'blue' },
  { field: 'notifyActivity', labelKey: 'notifications.activity', icon: faUtensils, hue: 'orange' },
  { field: 'notifyRequests', labelKey: 'notifications.requests', icon: faUserPlus, hue: 'teal' },
  { field: 'notifyMessages', labelKey: 'notifications.messages', icon: faComment, hue: 'pink' },
] as const;

export function NotificationsCard({ user }: { user: AccountResponse }): ReactElement {
  const { t } = useTranslation(['settings', 'safety']);
  const { notifications, reminders, foregroundService } = useDevice();
  const dispatch = useAppDispatch();
  const hasInstantNotifications = useAppSelector(selectHasInstantNotifications);

  return (
    <Card isPadded={false}>
      <PermissionAlert adapter={notifications} message={t('notifications.denied')} />
      {TOGGLES.map(({ field, labelKey, icon, hue }) => (
        <AccountSwitchRow
          key={field}
          user={user}
          field={field}
          label={t(labelKey)}
          icon={icon}
          hue={hue}
        />
      ))}
      <AccountSwitchRow
        user={user}
        field="notifyByMail"
        label={t('safety:mail.label')}
        description={t('safety:mail.description')}
        icon={faEnvelope}
        hue="green"
      />
      {foregroundService.isAvailable && (
        <SettingsRow
          label={t('notifications.instant')}
          description={t('notifications.instantDescription')}
          icon={faBolt}
          hue="purple"
          isOn={hasInstantNotifications}
          onToggle={(isOn) => dispatch(instantNotificationsToggled(isOn))}
        />
      )}
      <PermissionAlert adapter={reminders} message={t('notifications.inexactReminders')} />
    </Card>
  );
}
