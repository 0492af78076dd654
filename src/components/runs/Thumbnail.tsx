import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Signature } from '../../interfaces/summary';
import { linePath, ROUND_LINE } from '../charts/paths';
import { Icon, type IconName } from '../text/Icon';

const SIZE = 40;
const PADDING = 4;

function pathOf({ eastM, southM }: Signature): string {
  const [west, east, north, south] = [Math.min(...eastM), Math.max(...eastM), Math.min(...southM), Math.max(...southM)];
  const scale = (SIZE - 2 * PADDING) / Math.max(east - west, south - north, 1);
  return linePath(
    eastM.map((x, index) => ({
      x: SIZE / 2 + (x - (west + east) / 2) * scale,
      y: SIZE / 2 + (southM[index] - (north + south) / 2) * scale,
    })),
  );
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
          <Path d={pathOf(signature)} stroke={colors.distance} strokeWidth={1.3} {...ROUND_LINE} />
        </Svg>
      ) : (
        <Icon name={icon} tone={icon === 'lock' ? 'secondary' : 'muted'} />
      )}
    </View>
  );
});
