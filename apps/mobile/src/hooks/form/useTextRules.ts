import { useTranslation } from 'react-i18next';

import { countCharacters } from '../../utils/text';

export interface TextLimits {
  minLength?: number;
  maxLength?: number;
}

export interface TextRules {
  validate: (value: string) => string | undefined;
}

/** Returns a function that turns an entry of `LIMITS` into react-hook-form `rules`. */
export function useTextRules(): (limits: TextLimits) => TextRules {
  const { t } = useTranslation(['errors', 'common']);

  return ({ minLength = 0, maxLength = Infinity }) => ({
    validate: (value) => {
      const length = countCharacters(value);
      if (length > maxLength) return t('common:tooLong', { max: maxLength });
      if (length >= minLength) return undefined;
      return length === 0 ? t('common:required') : t('tooShort', { min: minLength });
    },
  });
}
