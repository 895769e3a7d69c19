import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { MapViewProps } from '../../src/device/types';

const PALETTES = {
  light: { land: '#EFEEE8', road: '#FFFFFF', water: '#BFE0F7', park: '#D0EBC8' },
  dark: { land: '#202327', road: '#373A40', water: '#15324B', park: '#1E3524' },
};

export function MapBackground({ colorScheme }: Pick<MapViewProps, 'colorScheme'>): ReactElement {
  const palette = PALETTES[colorScheme];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 640"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={640} fill={palette.land} />
      <Path d="M230 0C215 120 250 260 390 308V0Z" fill={palette.water} />
      <Rect x={20} y={345} width={86} height={66} rx={10} fill={palette.park} />
      <Rect x={262} y={486} width={96} height={74} rx={10} fill={palette.park} />
      <G stroke={palette.road} fill="none">
        <Path d="M0 318 390 372M182 0 98 640" strokeWidth={10} />
        <Path d="M0 240 390 288M0 388 390 416M232 150 292 640M0 566 390 600" strokeWidth={5} />
        <Path
          d="M84 0 2 560M332 264 306 640M0 84 226 110M0 164 240 190M0 470 390 474"
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
