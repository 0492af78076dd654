import { mean, sortBy } from 'ramda';
import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Signature } from '../../interfaces/summary';
import type { Spot } from '../charts/Canvas';
import { linePath, ROUND_LINE } from '../charts/paths';
import { Icon, type IconName } from '../text/Icon';

const SIZE = 40;
const PADDING = 4;

/** Steps of over this share of its size show that a track goes round and round. */
const LAPPED_STEP_SHARE = 0.25;

export function thumbnailPoints({ eastM, southM }: Signature): Spot[] {
  const [west, east, north, south] = [Math.min(...eastM), Math.max(...eastM), Math.min(...southM), Math.max(...southM)];
  const scale = (SIZE - 2 * PADDING) / Math.max(east - west, south - north, 1);
  const points = eastM.map((x, index) => ({
    x: SIZE / 2 + (x - (west + east) / 2) * scale,
    y: SIZE / 2 + (southM[index] - (north + south) / 2) * scale,
  }));
  const step = mean(points.slice(1).map(({ x, y }, index) => Math.hypot(x - points[index].x, y - points[index].y)));
  if (step < (SIZE - 2 * PADDING) * LAPPED_STEP_SHARE) return points;
  // Joined in their own order, the points of many laps would cut across the middle.
  const lap = sortBy(({ x, y }) => Math.atan2(y - SIZE / 2, x - SIZE / 2), points);
  return [...lap, lap[0]];
}

/** The shape of a track, or an icon where there is none. */
export const Thumbnail = memo(function Thumbnail({
  signature,
  icon = 'shoe',
}: {
  signature?: Signature | null;
  icon?: IconName;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' }}>
      {signature ? (
        <Svg width={SIZE} height={SIZE}>
          <Path d={linePath(thumbnailPoints(signature))} stroke={colors.distance} strokeWidth={1.3} {...ROUND_LINE} />
        </Svg>
      ) : (
        <Icon name={icon} tone={icon === 'lock' ? 'secondary' : 'muted'} />
      )}
    </View>
  );
});
