import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HUES } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { selectByHash } from '../utils/hash';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null for a deleted user. */
  id: string | null;
  name: string;
  size?: number;
}

export function Avatar({ id, name, size = 42 }: AvatarProps): ReactElement {
  const { avatarColors, colors } = useTheme();
  const palette = id === null ? null : avatarColors[selectByHash(HUES, id)];
  const [initial] = Array.from(name.trim());
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: palette?.background ?? colors.surface,
  };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle]}>
      {palette && initial ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            { color: palette.text, fontSize: size * 0.42, lineHeight: size * 0.6 },
          ]}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon icon={faUser} size={size * 0.45} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontWeight: '700' },
});
