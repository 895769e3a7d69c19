import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Card } from '../../components/Card';
import { CityPicker } from '../../components/city/CityPicker';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useCityName } from '../../hooks/group/useCityName';
import type { CityResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface CityFieldProps {
  city: CityResponse | null;
  error?: string;
  onChange(city: CityResponse): void;
}

export function CityField({ city, error, onChange }: CityFieldProps): ReactElement {
  const { t } = useTranslation(['groups', 'cities']);
  const styles = useStyles();
  const getCityName = useCityName();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = city ? getCityName(city) : t('cities:chooseShort');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{t('create.city')}</Text>
      <Card variant="outlined" isPadded={false} style={styles.control}>
        <ListRow
          title={title}
          label={city ? t('cities:change', { city: title }) : title}
          leading={<IconTile icon={faLocationDot} hue="blue" size={30} />}
          hasChevron
          onPress={openPicker}
        />
      </Card>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : 'textSecondary'}
      >
        {error ?? t('create.cityDescription')}
      </Text>
      <CityPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedCity={city}
        onSelect={onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  field: { gap: 6 },
  control: { borderRadius: radii.control },
}));
