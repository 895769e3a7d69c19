import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

const OUTCOMES = [
  { key: 'lost', icon: faTrash, hue: 'red' },
  { key: 'reviews', icon: faEye, hue: 'orange' },
  { key: 'kept', icon: faComments, hue: 'blue' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Card isPadded={false}>
      {OUTCOMES.map(({ key, icon, hue }, index) => (
        <ListRow
          key={key}
          title={t(`deleteAccount.${key}Title`)}
          leading={<IconTile icon={icon} hue={hue} size={36} />}
          hasSeparator={index < OUTCOMES.length - 1}
          isTopAligned
        >
          <Text variant="bodySmall" color="textSecondary">
            {t(`deleteAccount.${key}Message`)}
          </Text>
        </ListRow>
      ))}
    </Card>
  );
}
