import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { REEL_COLORS } from '@/constants/reel-colors';
import type { ReelSymbolName } from '@/utils/models/reel-instructions';

const SEVEN_PATH = 'M16 4h29v7c-7 7-11 15-12 25H22c1-9 5-16 11-23H22v3h-6z';
const BAR_LETTERS_PATH =
  'M13 26V14h5a3 3 0 0 1 0 6h-5h5.5a3 3 0 0 1 0 6zM25 26l5-12l5 12M27 22h6M39 26V14h5a3 3 0 0 1 0 7h-5m4 0l4 5';
const WATERMELON_STRIPES_PATH = 'M30 4v32M25 5c-7 8-7 22 0 30M35 5c7 8 7 22 0 30';

const { black, blue, gray, green, red, white } = REEL_COLORS;

/** The colour of a plain `bar` is not catalogued, so it is grey. */
const FILLS = {
  bar: gray,
  blackBar: black,
  whiteBar: white,
  blueBar: blue,
  red7: red,
  white7: white,
  blue7: blue,
  watermelon: green,
};

type ReelSymbolProps = { symbol: Exclude<ReelSymbolName, 'none'> };

export function ReelSymbol({ symbol }: ReelSymbolProps): ReactElement {
  const shape = { fill: FILLS[symbol], stroke: black, strokeWidth: 2, strokeLinejoin: 'round' } as const;

  function renderShape(): ReactElement {
    if (symbol.endsWith('7')) return <Path d={SEVEN_PATH} {...shape} />;
    if (symbol === 'watermelon') {
      return (
        <>
          <Circle cx={30} cy={20} r={16} {...shape} />
          <Path d={WATERMELON_STRIPES_PATH} {...shape} fill="none" />
        </>
      );
    }
    return (
      <>
        <Rect x={5} y={7} width={50} height={26} rx={5} {...shape} />
        <Path
          d={BAR_LETTERS_PATH}
          {...shape}
          fill="none"
          stroke={symbol === 'whiteBar' ? black : white}
          strokeLinecap="round"
        />
      </>
    );
  }

  return (
    <Svg width={60} height={40} viewBox="0 0 60 40">
      {renderShape()}
    </Svg>
  );
}
