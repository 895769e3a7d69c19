import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { GroupPlanProps } from '../../../components/plan/PlanLoader';
import { useAddPhotos } from '../../../hooks/photo/useAddPhotos';
import { toCityMoment } from '../../../utils/plans/planTimeFormatter';

/** Adds photos to the visit that was recorded for `plan`. */
export function AddPhotosButton({
  group,
  plan,
  restaurantId,
}: GroupPlanProps & { restaurantId: string }): ReactElement {
  const { t } = useTranslation('history');
  const { addPhotos, overlay } = useAddPhotos();
  const visitedOn = toCityMoment(group.city.timeZone, plan.startsAt).format('YYYY-MM-DD');

  return (
    <>
      <Button
        variant="tinted"
        icon={faCamera}
        label={t('addPhotos')}
        onPress={() => addPhotos({ groupId: group.id, restaurantId, visitedOn })}
      />
      {overlay}
    </>
  );
}
