import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const RAY_ANGLES = Array.from({ length: 18 }, (_, index) => index * 20);

type LightRaysProps = { size: number; color: string };

export function LightRays({ size, color }: LightRaysProps): ReactElement {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.7} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={fill} opacity={0.6} />
      {RAY_ANGLES.map((angle) => (
        <Path key={angle} d="M50 50 L46.5 0 H53.5 Z" transform={`rotate(${angle} 50 50)`} fill={fill} />
      ))}
    </Svg>
  );
}
