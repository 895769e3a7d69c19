import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCityName } from '../../hooks/group/useCityName';
import type { CityResponse } from '../../services/api/generatedApi';
import { Button } from '../Button';

interface CityChipProps {
  city: CityResponse | null;
  /** The label while `city` is null. */
  placeholder: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function CityChip({ city, placeholder, onPress, style }: CityChipProps): ReactElement {
  const { t } = useTranslation('cities');
  const getCityName = useCityName();
  return (
    <Button
      variant="tinted"
      size="small"
      icon={faLocationDot}
      trailingIcon={faChevronDown}
      label={city ? getCityName(city) : placeholder}
      accessibilityLabel={city ? t('change', { city: getCityName(city) }) : placeholder}
      onPress={onPress}
      style={style}
    />
  );
}
