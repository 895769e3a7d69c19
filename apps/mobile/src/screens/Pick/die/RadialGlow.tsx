import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** An ellipse that fills its parent and fades from `opacity` at the center to nothing. */
export function RadialGlow({ color, opacity }: { color: string; opacity: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.65} />
          <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.12} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
