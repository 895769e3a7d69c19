import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityPicker } from '../../components/city/CityPicker';
import { useConfirm } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import { SettingsRow } from '../../components/SettingsRow';
import { useCityName } from '../../hooks/group/useCityName';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { CityResponse, GroupResponse } from '../../services/api/generatedApi';
import { useUpdateGroupMutation } from '../../services/api/groupsApi';

export function CityRow({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('cities');
  const getCityName = useCityName();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [updateGroup, { isLoading }] = useUpdateGroupMutation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function changeCity(city: CityResponse): Promise<void> {
    if (city.id === group.city.id) return;
    const names = { city: getCityName(city) };
    const isConfirmed = await confirm({
      title: t('group.confirmTitle', names),
      message: t('group.confirmMessage', names),
      confirmLabel: t('group.confirm'),
    });
    if (!isConfirmed) return;
    await updateGroup({ groupId: group.id, updateGroupRequest: { cityId: city.id } }).unwrap();
    showToast({ message: t('group.changed', names) });
  }

  return (
    <>
      <SettingsRow
        label={t('group.label')}
        value={getCityName(group.city)}
        icon={faLocationDot}
        hue="green"
        isLoading={isLoading}
        onPress={() => setIsPickerVisible(true)}
      />
      <CityPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedCity={group.city}
        onSelect={(city) => void changeCity(city).catch(showErrorToast)}
      />
    </>
  );
}
