import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FilterControls } from '../../hooks/filter/useFilterResult';
import { formatDistance } from '../../utils/distance';
import { needsPosition } from '../../utils/filters/criteria';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { PinSheet } from '../restaurant/PinSheet';
import { OptionChips } from './OptionChips';
import { useFilterActions } from './useFilterActions';
import { useFilterLabels } from './useFilterLabels';

const RADII_METERS = [300, 500, 1000, 2000, 5000];
const DEFAULT_POINT_RADIUS_METERS = 1000;

interface DistanceFieldsProps {
  controls: FilterControls;
  canUsePosition: boolean;
}

export function DistanceFields({ controls, canUsePosition }: DistanceFieldsProps): ReactElement {
  const { t } = useTranslation('filters');
  const { filter, group, updateFilter } = controls;
  const { radius } = filter;
  const { getCenterLabel } = useFilterLabels(controls);
  const { toggleNearMe, isLocating } = useFilterActions(controls);
  const [isChoosingPoint, setIsChoosingPoint] = useState(false);

  return (
    <>
      <ChipGroup title={t('distance')}>
        <Chip
          label={t('anywhere')}
          isSelected={radius === null}
          onPress={() => updateFilter({ radius: null })}
        />
        {canUsePosition && (
          <Chip
            icon={faLocationArrow}
            label={t(isLocating ? 'locating' : 'nearMe')}
            isSelected={needsPosition(filter)}
            isDisabled={isLocating}
            onPress={toggleNearMe}
          />
        )}
        <Chip
          icon={faLocationDot}
          label={radius?.center ? getCenterLabel(radius.center) : t('point.choose')}
          isSelected={Boolean(radius?.center)}
          onPress={() => setIsChoosingPoint(true)}
        />
      </ChipGroup>
      {radius && (
        <OptionChips
          title={t('radius')}
          options={RADII_METERS}
          selectedOptions={[radius.meters]}
          getLabel={formatDistance}
          onToggle={(meters) => updateFilter({ radius: { ...radius, meters } })}
        />
      )}
      {group && (
        <PinSheet
          isVisible={isChoosingPoint}
          texts={{ title: t('point.choose'), hint: t('point.hint'), confirm: t('point.confirm') }}
          place={{ name: t('point.name'), ...radius?.center }}
          group={group}
          onConfirm={(center) =>
            updateFilter({ radius: { meters: DEFAULT_POINT_RADIUS_METERS, ...radius, center } })
          }
          onClose={() => setIsChoosingPoint(false)}
        />
      )}
    </>
  );
}
