import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/theme';
import { Stroke } from './primitives';

const { background, error, info, primary, success, surfaceRaised, textPrimary, textTertiary, warning } =
  COLORS;

function renderPerson(color: string): ReactElement {
  return (
    <>
      <Circle cy={-24} r={8} fill={color} />
      <Path d="M-12 10v-14q0-10 12-10t12 10v14z" fill={color} />
      <Stroke d="M-5 8v20M5 8v20" color={color} width={7.5} />
    </>
  );
}

/** Each shape is centred on the origin. */
export const SYMBOL_SHAPES = {
  player: renderPerson(primary),
  customer: renderPerson(textTertiary),
  staff: (
    <>
      {renderPerson(info)}
      <Path d="M-6 -12v7l12-7v7z" fill={background} />
    </>
  ),
  crossedArms: <Stroke d="M-11 5l20-17M11 5l-20-17" color={textPrimary} width={5} />,
  arrow: <Stroke d="M-10 0h20M3 -7l7 7-7 7" color={textPrimary} width={3} />,
  highlight: (
    <Rect x={-14} y={-8} width={28} height={16} rx={5} fill="none" stroke={textPrimary} strokeWidth={1.5} />
  ),
  badge: <Circle r={12} fill={surfaceRaised} stroke={warning} strokeWidth={1.5} />,
  speechBubble: <Path d="M-9 9a15 13 0 1 1 7 3l-12 5z" fill={surfaceRaised} stroke={textTertiary} />,
  impact: <Path d="M0 -18l5 10 11-4-4 11 9 7-12 2-1 12-8-9-10 7 2-12-11-4 11-5z" fill={warning} />,
  allowed: (
    <>
      <Circle r={13} fill={success} />
      <Stroke d="M-6 0l4 5 8-9" color={background} width={3} />
    </>
  ),
  prohibited: (
    <>
      <Circle r={30} fill="none" stroke={error} strokeWidth={4} />
      <Stroke d="M-21 -21l42 42" color={error} width={4} />
    </>
  ),
};
