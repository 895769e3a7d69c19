import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../services/api/generatedLimits';
import { toggleItem } from '../../utils/toggleItem';
import { Avatar } from '../Avatar';
import { CheckMark } from '../CheckMark';
import { Stepper } from '../form/Stepper';
import { ListRow } from '../ListRow';
import { PressableArea } from '../PressableArea';

export interface AttendeeValues {
  memberIds: string[];
  guestCount: number;
}

interface AttendeeFieldsProps {
  members: readonly { id: string; name: string }[];
  control: Control<AttendeeValues>;
}

/** A check box for each member, and the number of other people. */
export function AttendeeFields({ members, control }: AttendeeFieldsProps): ReactElement {
  const { t } = useTranslation('plan');
  const { field: memberIds } = useController({ control, name: 'memberIds' });
  const { field: guestCount } = useController({ control, name: 'guestCount' });

  return (
    <>
      <View>
        {members.map(({ id, name }) => (
          <PressableArea
            key={id}
            role="checkbox"
            label={name}
            aria-checked={memberIds.value.includes(id)}
            onPress={() => memberIds.onChange(toggleItem(memberIds.value, id))}
          >
            <ListRow
              title={name}
              leading={<Avatar id={id} name={name} size={34} />}
              trailing={<CheckMark isChecked={memberIds.value.includes(id)} />}
              isInset={false}
              hasSeparator
            />
          </PressableArea>
        ))}
      </View>
      <Stepper
        label={t('outcome.guestLabel')}
        value={guestCount.value}
        limits={LIMITS.RecordOutcomeRequest.guestCount}
        onChange={guestCount.onChange}
      />
    </>
  );
}
