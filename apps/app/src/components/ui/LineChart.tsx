import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { COLORS, type ColorName } from '@/constants/theme';

const PADDING = 5;

export type ChartPoint = { x: number; y: number };

type LineChartProps = {
  /** At least one point, ascending by x. */
  points: ChartPoint[];
  /** Drawn as a dashed horizontal line. */
  referenceY: number;
  /** Values that the y axis covers in addition to `points` and `referenceY`. */
  yDomain?: number[];
  height: number;
  color?: ColorName;
  /** Tints the area between the line and `referenceY`. */
  isFilled?: boolean;
  accessibilityLabel: string;
};

function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return (value) => start + (end - start) * (span === 0 ? 0.5 : (value - minimum) / span);
}

export function LineChart({
  points,
  referenceY,
  yDomain = [],
  height,
  color = 'onPrimaryContainer',
  isFilled = false,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scaleX = createScale(
    points.map(({ x }) => x),
    PADDING,
    width - PADDING,
  );
  const scaleY = createScale(
    [referenceY, ...yDomain, ...points.map(({ y }) => y)],
    height - PADDING,
    PADDING,
  );
  const lastPoint = points[points.length - 1];

  function formatPoints(vertices: ChartPoint[]): string {
    return vertices.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Line
          x1={0}
          x2={width}
          y1={scaleY(referenceY)}
          y2={scaleY(referenceY)}
          stroke={COLORS.textTertiary}
          strokeOpacity={0.5}
          strokeDasharray="3 4"
        />
        {isFilled && (
          <Polygon
            points={formatPoints([
              { x: points[0].x, y: referenceY },
              ...points,
              { x: lastPoint.x, y: referenceY },
            ])}
            fill={COLORS[color]}
            fillOpacity={0.12}
          />
        )}
        <Polyline
          points={formatPoints(points)}
          fill="none"
          stroke={COLORS[color]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={scaleX(lastPoint.x)} cy={scaleY(lastPoint.y)} r={4} fill={COLORS[color]} />
      </Svg>
    </View>
  );
}
