import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { LANGUAGE_TAGS } from '../i18n/language';
import { useLanguage } from '../i18n/useLanguage';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** The font that has the app language's forms of Han characters. Undefined is the system font. */
export const FontFamilyContext = createContext<string | undefined>(undefined);
const IsNestedContext = createContext(false);

/**
 * A nested `Text` inherits the variant and color that it does not set.
 * `accessibilityLanguage` selects the VoiceOver voice.
 */
export function Text({
  variant,
  color,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const fontFamily = useContext(FontFamilyContext);
  const isNested = useContext(IsNestedContext);
  const resolvedVariant = variant ?? (isNested ? undefined : 'body');
  const resolvedColor = color ?? (isNested ? undefined : 'text');

  return (
    <NativeText
      accessibilityLanguage={LANGUAGE_TAGS[language]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { fontFamily },
        resolvedVariant && theme.typography[resolvedVariant],
        resolvedColor && { color: theme.colors[resolvedColor] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
