import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormSheet } from '../../components/form/FormSheet';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { AttendeeFields } from '../../components/restaurant/AttendeeFields';
import { VisitDaySheet } from '../../components/restaurant/VisitDaySheet';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../hooks/form/useSheetForm';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { MessageRestaurant, VisitResponse } from '../../services/api/generatedApi';
import { useListMembersQuery } from '../../services/api/groupsApi';
import { useEditAttendeesMutation } from '../../services/api/historyApi';
import { useRecordVisitMutation } from '../../services/api/restaurantsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { getLocalDate } from '../../utils/dates';
import { getFullName } from '../../utils/restaurantName';

interface VisitSheetProps {
  groupId: string;
  restaurant: MessageRestaurant;
  /** Without it, the sheet also asks for the day and records a visit. */
  visit?: VisitResponse;
  isVisible: boolean;
  onClose(): void;
}

/** Edits who came. */
export function VisitSheet({
  groupId,
  restaurant,
  visit,
  ...sheetProps
}: VisitSheetProps): ReactElement {
  const { t } = useTranslation(['history', 'plan', 'restaurantDetail']);
  const showToast = useToast();
  const { formatDayLabel } = useDateFormatter();
  const userId = useAppSelector(selectUserId);
  const { data: members = [] } = useListMembersQuery({ groupId });
  const [recordVisit] = useRecordVisitMutation();
  const [editAttendees] = useEditAttendeesMutation();
  const [chosenDay, setChosenDay] = useState(getLocalDate);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const visitedOn = visit?.visitedOn ?? chosenDay;
  const form = useSheetForm(sheetProps.isVisible, {
    memberIds: visit?.attendees.map(({ id }) => id) ?? (userId ? [userId] : []),
    guestCount: visit?.guestCount ?? 0,
  });

  const submit = useFormSubmit(form, async ({ memberIds, guestCount }) => {
    const target = { groupId, restaurantId: restaurant.id, visitedOn };
    const { defaultValues } = form.formState;
    const previousIds = visit ? (defaultValues?.memberIds as string[]) : [];
    const editAttendeesRequest = {
      addedIds: memberIds.filter((id) => !previousIds.includes(id)),
      removedIds: previousIds.filter((id) => !memberIds.includes(id)),
      guestCount: guestCount === defaultValues?.guestCount ? null : guestCount,
    };
    if (!visit) await recordVisit(target).unwrap();
    await editAttendees({ ...target, editAttendeesRequest }).unwrap();
    showToast({
      message: t(visit ? 'restaurantDetail:edit.saved' : 'restaurantDetail:visits.recorded'),
    });
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={getFullName(restaurant)}
      message={visit && formatDayLabel(visitedOn)}
      control={form.control}
      onSubmit={submit}
    >
      {!visit && (
        <>
          <SectionTitle title={t('restaurantDetail:visits.chooseDay')} />
          <Card variant="outlined" isPadded={false}>
            <ListRow
              title={formatDayLabel(visitedOn)}
              label={`${t('day')}: ${formatDayLabel(visitedOn)}`}
              hasChevron
              onPress={() => setIsChoosingDay(true)}
            />
          </Card>
          <VisitDaySheet
            isVisible={isChoosingDay}
            selectedDates={[visitedOn]}
            onSelect={setChosenDay}
            onClose={() => setIsChoosingDay(false)}
          />
        </>
      )}
      <SectionTitle title={t('plan:outcome.whoCame')} />
      <AttendeeFields
        members={members.map((member) => ({ id: member.userId, name: member.displayName }))}
        control={form.control}
      />
    </FormSheet>
  );
}
