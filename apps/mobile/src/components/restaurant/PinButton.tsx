import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCoordinate } from '../../utils/distance';
import { Button } from '../Button';
import { type PinPickerProps, PinSheet } from './PinSheet';

/** Opens the sheet that sets or moves the pin of `place`. */
export function PinButton(pickerProps: Omit<PinPickerProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(getCoordinate(pickerProps.place) ? 'pin.move' : 'pin.set')}
        icon={faLocationDot}
        variant="neutral"
        onPress={() => setIsOpen(true)}
      />
      <PinSheet {...pickerProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
