import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import type { FilterResult } from '../../hooks/filter/useFilterResult';
import { needsPosition } from '../../utils/filters/criteria';
import { countDataGaps } from '../../utils/filters/matching';
import { joinDetails } from '../../utils/text';
import { Text } from '../Text';

interface FilterNoticeProps {
  result: FilterResult;
  style?: StyleProp<TextStyle>;
}

/** Says where missing data has affected the matches. */
export function FilterNotice({ result, style }: FilterNoticeProps): ReactElement | null {
  const { t } = useTranslation('filters');
  const { filter, context, searchResults } = result;
  const gaps = countDataGaps(searchResults, filter, context);
  const text = joinDetails([
    needsPosition(filter) && !context.userCoordinate ? t('gaps.position') : null,
    ...(['unpinnedCount', 'unpricedCount', 'unknownHoursCount'] as const).map((name) =>
      gaps[name] > 0 ? t(`gaps.${name}`, { count: gaps[name] }) : null,
    ),
  ]);
  if (text === '') return null;
  return (
    <Text variant="caption" color="textSecondary" style={style}>
      {text}
    </Text>
  );
}
