import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/theme';
import { Label, Stroke } from './primitives';

const { background, error, info, primary, secondary, success, warning } = COLORS;
const { surfaceRaised, textPrimary, textSecondary, textTertiary, warningContainer } = COLORS;

function renderSlip(title: string, value: string): ReactElement {
  return (
    <>
      <Path d="M-21 -27h42v54l-7-4-7 4-7-4-7 4-7-4-7 4z" fill={textPrimary} />
      <Label text={title} y={-17} size={8} />
      <Stroke d="M-15 -9h30" color={textTertiary} width={1} />
      <Label text={value} y={6} size={18} color={primary} />
    </>
  );
}

/** Each shape is centred on the origin. */
export const OBJECT_SHAPES = {
  ticket: renderSlip('整理券', '27'),
  receipt: renderSlip('レシート', '850'),
  bill: (
    <>
      <Rect x={-24} y={-12} width={48} height={24} rx={3} fill={success} />
      <Rect x={-21} y={-9} width={42} height={18} rx={2} fill="none" stroke={background} opacity={0.4} />
      <Label text="¥1000" size={11} />
    </>
  ),
  card: (
    <>
      <Rect x={-20} y={-13} width={40} height={26} rx={4} fill={secondary} />
      <Rect x={-14} y={-6} width={10} height={8} rx={2} fill={warning} />
      <Label text="IC" x={9} y={4} size={10} />
    </>
  ),
  passport: (
    <>
      <Rect x={-14} y={-19} width={28} height={38} rx={3} fill={info} />
      <Circle cy={-4} r={7} fill="none" stroke={background} />
      <Stroke d="M-7 -4h14M0 -11q-6 7 0 14q6-7 0-14M-7 11h14" color={background} width={1} />
    </>
  ),
  medals: ['-9 4', '9 4', '0 -5'].map((offset) => (
    <G key={offset} transform={`translate(${offset})`} fill={warning} stroke={warningContainer}>
      <Circle r={9} />
      <Circle r={5.5} />
    </G>
  )),
  key: <Stroke d="M-2 0a5 5 0 1 0 0 .1M-2 0h15v5M8 0v4" color={textPrimary} width={2.5} />,
  bag: (
    <>
      <Stroke d="M-7 -9q0-10 7-10t7 10" color={warning} />
      <Path d="M-14 -10h28l3 25h-34z" fill={warning} />
    </>
  ),
  gift: (
    <>
      <Rect x={-12} y={-8} width={24} height={20} rx={2} fill={primary} />
      <Stroke d="M0 11v-19q-12-12-8 0h16q4-12-8 0M-11 0h22" color={warning} />
    </>
  ),
  clock: (
    <>
      <Circle r={17} fill={surfaceRaised} stroke={warning} strokeWidth={2.5} />
      <Stroke d="M0 11v-11l-8-2" color={textPrimary} width={2.5} />
    </>
  ),
  beer: (
    <>
      <Stroke d="M9 -6h8v15h-8" color={textSecondary} width={3} />
      <Rect x={-14} y={-13} width={24} height={30} rx={3} fill={warning} />
      <Stroke d="M-11 -14h18" color={textPrimary} width={9} />
    </>
  ),
  cigarette: (
    <>
      <Rect x={-22} y={3} width={44} height={8} rx={2} fill={warning} />
      <Rect x={-10} y={3} width={28} height={8} fill={textPrimary} />
      <Rect x={18} y={3} width={4} height={8} fill={error} />
      <Stroke d="M18 -2q-6-4-2-8t-3-8" color={textTertiary} />
    </>
  ),
  camera: (
    <>
      <Path d="M-10 -12l3-6h14l3 6z" fill={textSecondary} />
      <Rect x={-21} y={-13} width={42} height={29} rx={5} fill={textSecondary} />
      <Circle cy={1} r={8} fill={info} stroke={background} strokeWidth={3} />
    </>
  ),
};
