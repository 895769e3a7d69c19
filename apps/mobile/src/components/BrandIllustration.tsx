import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faFish } from '@fortawesome/free-solid-svg-icons/faFish';
import { faPizzaSlice } from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { DieFace } from './DieFace';
import { IconTile } from './IconTile';

const WIDTH = 216;
const HEIGHT = 140;

interface BrandIllustrationProps {
  scale?: number;
}

export function BrandIllustration({ scale = 1 }: BrandIllustrationProps): ReactElement {
  const theme = useTheme();

  function getPositionStyle(left: number, top: number, degrees: number): ViewStyle {
    return {
      position: 'absolute',
      left: left * scale,
      top: top * scale,
      transform: [{ rotate: `${degrees}deg` }],
    };
  }

  return (
    <View aria-hidden style={{ width: WIDTH * scale, height: HEIGHT * scale, alignSelf: 'center' }}>
      <IconTile
        icon={faBowlFood}
        hue="orange"
        size={62 * scale}
        style={getPositionStyle(6, 34, -14)}
      />
      <IconTile icon={faFish} hue="teal" size={58 * scale} style={getPositionStyle(154, 22, 12)} />
      <IconTile
        icon={faPizzaSlice}
        hue="red"
        size={42 * scale}
        style={getPositionStyle(132, 94, -8)}
      />
      <DieFace
        size={92 * scale}
        style={[getPositionStyle(64, 6, 8), { boxShadow: theme.shadows.brand }]}
      />
    </View>
  );
}
