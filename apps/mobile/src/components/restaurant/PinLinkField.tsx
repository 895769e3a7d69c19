import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../../device/types';
import { useResolvedLink } from '../../hooks/restaurant/useResolvedLink';
import { getCoordinate } from '../../utils/distance';
import { LinkField } from './LinkField';

interface PinLinkFieldProps {
  groupId: string;
  onFind(coordinate: Coordinate): void;
}

/** Reads a position from a map link, a coordinate or a Plus Code. */
export function PinLinkField({ groupId, onFind }: PinLinkFieldProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const [text, setText] = useState('');
  const link = useResolvedLink(groupId, text);
  const place = link.status === 'resolved' ? link.place : null;
  const reportCoordinate = useEffectEvent(onFind);

  useEffect(() => {
    const coordinate = place && getCoordinate(place);
    if (coordinate) reportCoordinate(coordinate);
  }, [place]);

  return (
    <LinkField
      value={text}
      onChangeText={setText}
      link={link}
      placeholder={t('pin.linkPlaceholder')}
      placeError={place && !getCoordinate(place) ? t('pin.linkWithoutPosition') : undefined}
    />
  );
}
