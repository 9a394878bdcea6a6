import { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/constants/theme';
import { Label, Stroke } from './primitives';

const { background, border, info, primary, secondary, secondaryContainer, success, warning } = COLORS;
const { infoContainer, primaryContainer, surfaceRaised, textPrimary, textTertiary } = COLORS;

const REEL_CENTERS = [-17, 0, 17];

// prettier-ignore
const PIN_POSITIONS = [
  [-22, -28], [-25, -18], [-23, -8], [-18, 0], [-11, 4], [-14, -36], [0, -40],
  [14, -36], [22, -28], [25, -18], [23, -8], [18, 0], [11, 4],
];

const reels = REEL_CENTERS.map((x) => (
  <Rect key={x} x={x - 7.5} y={-24} width={15} height={27} rx={2} fill={textPrimary} />
));

/** Each shape is centred on the origin. */
export const EQUIPMENT_SHAPES = {
  machine: (
    <>
      <Rect x={-32} y={-50} width={64} height={100} rx={8} fill={secondaryContainer} stroke={secondary} />
      <Rect x={-25} y={-44} width={50} height={13} rx={4} fill={primary} />
      <Label text="SLOT" y={-37.5} size={8} />
      <Rect x={-27} y={-26.5} width={54} height={32} rx={4} fill={background} />
      {reels}
      <Circle cx={-17} cy={-10} r={4.5} fill={secondary} />
      <Label text="7" y={-10} size={16} color={primary} />
      <Path d="M12 -6q0-9 5-9t5 9z" fill={info} />
      <Rect x={-26} y={8} width={13} height={6} rx={2} fill={warning} />
      <Rect x={19} y={8} width={9} height={6} rx={1} fill={textTertiary} />
      <Rect x={-35} y={12} width={70} height={15} rx={4} fill={surfaceRaised} stroke={secondary} />
      <Circle cx={-26} cy={20} r={4.5} fill={primary} />
      {[-12, 0, 12].map((x) => (
        <Circle key={x} cx={x} cy={20} r={3.8} fill={info} />
      ))}
      <Rect x={-26} y={36} width={52} height={10} rx={3} fill={background} />
    </>
  ),
  /** An overlay for the reels of a slot machine layer. Give it that layer's position and scale. */
  sevens: (
    <>
      {reels}
      {REEL_CENTERS.map((x) => (
        <Label key={x} text="7" x={x} y={-10} size={18} color={primary} />
      ))}
      <Stroke d="M-39 -10h-9M-38 -21l-8-5M-38 1l-8 5M39 -10h9M38 -21l8-5M38 1l8 5" color={warning} />
    </>
  ),
  pachinkoMachine: (
    <>
      <Rect x={-35} y={-50} width={70} height={100} rx={8} fill={primaryContainer} stroke={primary} />
      <Circle cy={-15} r={30} fill={background} stroke={warning} />
      {PIN_POSITIONS.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={1} fill={warning} />
      ))}
      <Rect x={-17} y={-30} width={34} height={23} rx={3} fill={infoContainer} stroke={info} />
      <Label text="777" y={-18.5} size={13} color={textPrimary} />
      <Path d="M-5 4h10l-2 7h-6z" fill={success} />
      <Rect x={-29} y={22} width={42} height={11} rx={5} fill={surfaceRaised} stroke={textTertiary} />
      <Circle cx={23} cy={38} r={8} fill={textTertiary} />
      <Circle cx={23} cy={38} r={4.5} fill={textPrimary} />
    </>
  ),
  /** The next two shapes are overlays for a pachinkoMachine layer. Give them that layer's position and scale. */
  leftBallPath: (
    <Stroke d="M-8 -39q-18 6-16 28M-28 -15l4 5 4-5M14 29q6-5 13-3M24 23l4 3-4 3" color={success} />
  ),
  rightBallPath: (
    <Stroke
      d="M-10 -39q36-6 34 28M20 -15l4 5 4-5M14 29a12.5 12.5 0 0 1 20 15M32 40l2 5 4-3"
      color={success}
    />
  ),
  billAcceptor: (
    <>
      <Rect x={-14} y={-50} width={28} height={100} rx={5} fill={surfaceRaised} stroke={textTertiary} />
      <Rect x={-10} y={-44} width={20} height={22} rx={3} fill={background} />
      <Stroke d="M0 -40v14" color={success} />
      {Object.entries({ 貸出: success, 計数: info, 返却: warning }).map(([text, color], index) => (
        <G key={text} transform={`translate(0 ${index * 15 - 10})`}>
          <Rect x={-11} y={-6} width={22} height={12} rx={3} fill={color} />
          <Label text={text} size={8} />
        </G>
      ))}
      <Stroke d="M-8 38h16" color={background} width={4} />
    </>
  ),
  callPanel: (
    <>
      <Rect x={-32} y={-10} width={64} height={20} rx={5} fill={surfaceRaised} stroke={textTertiary} />
      <Label text="327" x={-15} size={11} color={success} />
      <Rect x={4} y={-6} width={24} height={12} rx={3} fill={primary} />
      <Label text="呼出" x={16} size={8} />
    </>
  ),
  refundMachine: (
    <>
      <Rect x={-26} y={-46} width={52} height={92} rx={7} fill={infoContainer} stroke={info} />
      <Label text="精算機" y={-33} size={11} color={textPrimary} />
      <Rect x={-19} y={-22} width={38} height={24} rx={3} fill={background} />
      <Label text="¥" y={-10} size={15} color={success} />
      <Stroke d="M-17 13h14M-15 31h30" color={background} width={5} />
    </>
  ),
  entrance: (
    <>
      <Rect x={-36} y={-44} width={72} height={88} rx={5} fill={surfaceRaised} stroke={border} />
      <Rect x={-40} y={-46} width={80} height={24} rx={6} fill={primaryContainer} stroke={primary} />
      <Label text="PACHISLOT" y={-34} size={11} color={primary} />
      <Rect x={-24} y={-14} width={48} height={58} rx={2} fill={infoContainer} stroke={info} />
      <Stroke d="M0 -14v58M-5 10v10M5 10v10" color={info} width={1} />
    </>
  ),
  smokingRoom: (
    <>
      <Rect x={-52} y={-48} width={104} height={96} rx={6} fill={infoContainer} stroke={info} />
      <Rect x={-26} y={-42} width={52} height={16} rx={4} fill={info} />
      <Label text="喫煙室" y={-34} size={11} />
    </>
  ),
  prizeCounter: (
    <>
      <Rect x={-52} y={-14} width={104} height={32} rx={3} fill={secondaryContainer} stroke={secondary} />
      <Stroke d="M-55 -15h110" color={secondary} width={5} />
      <Label text="景品カウンター" y={3} size={10} color={textPrimary} />
    </>
  ),
  stool: (
    <>
      <Stroke d="M0 -12v30M-10 18h20" color={textTertiary} width={3} />
      <Stroke d="M-13 -14h26" color={secondary} width={9} />
    </>
  ),
};
