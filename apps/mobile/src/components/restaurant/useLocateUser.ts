import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { userCoordinateChanged } from '../../store/restaurantFilterSlice';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';

interface UserLocator {
  /** Asks for the permission, stores the position and explains a failure. True on success. */
  locateUser(): Promise<boolean>;
  isLocating: boolean;
}

export function useLocateUser(): UserLocator {
  const { t } = useTranslation(['restaurants', 'common']);
  const { location, linking } = useDevice();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function explainDenial(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('location.deniedTitle'),
      message: t('location.deniedMessage'),
      confirmLabel: t('common:openSettings'),
      icon: faLocationArrow,
    });
    if (isConfirmed) await linking.openSettings();
  }

  async function locateUser(): Promise<boolean> {
    const permission = await location.requestPermission();
    if (permission === 'blocked') await explainDenial();
    if (permission !== 'granted') return false;
    setIsLocating(true);
    const coordinate = await location.getCoordinate().catch(() => null);
    setIsLocating(false);
    if (coordinate) dispatch(userCoordinateChanged(coordinate));
    else showToast({ message: t('location.unavailable'), tone: 'error' });
    return coordinate !== null;
  }

  return { locateUser, isLocating };
}
