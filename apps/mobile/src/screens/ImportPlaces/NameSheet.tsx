import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { NoteChip } from '../../components/NoteChip';
import { PlaceMap } from '../../components/restaurant/PlaceMap';
import { useOpenLink } from '../../hooks/device/useOpenLink';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { CityResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { ReviewRow } from './review';

const NAME_LIMITS = LIMITS.PlaceInput.name;

interface NameSheetProps {
  /** Null hides the sheet. */
  row: ReviewRow | null;
  city: CityResponse;
  onName(row: ReviewRow, name: string): void;
  onClose(): void;
}

/** Asks for a name, beside what the file says about the place. */
export function NameSheet({ row, city, onName, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation(['imports', 'restaurantDetail']);
  const styles = useStyles();
  const createRules = useTextRules();
  const openLink = useOpenLink();
  // `index` resets the form for another row.
  const form = useForm({ values: { name: row?.place.name ?? '', index: row?.index } });
  const sourceUrl = row?.place.sourceUrl;

  const submit = form.handleSubmit(({ name }) => {
    if (row) onName(row, name.trim());
    onClose();
  });

  return (
    <FormSheet
      isVisible={row !== null}
      onClose={onClose}
      title={t('name.title')}
      message={row?.place.address ?? undefined}
      control={form.control}
      onSubmit={() => void submit()}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('restaurantDetail:fields.name')}
        rules={createRules(NAME_LIMITS)}
        characterLimit={NAME_LIMITS.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {row?.note ? <NoteChip text={row.note} numberOfLines={3} /> : null}
      {row && row.place.lat !== null && (
        <PlaceMap place={{ ...row.place, name: t('name.title') }} city={city} style={styles.map} />
      )}
      {sourceUrl && (
        <Button
          label={t('name.openLink')}
          trailingIcon={faArrowUpRightFromSquare}
          variant="text"
          onPress={() => void openLink(sourceUrl)}
        />
      )}
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  map: { height: 140, borderRadius: radii.card },
}));
