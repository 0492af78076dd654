import { memo, useMemo, useState } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Cloud, CloudDot } from '../../interfaces/comparison';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDay } from '../../modules/format/dates';
import { formatDistance, paceText } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { Axes } from './Axes';
import { MARGIN } from './axis';
import { Canvas, useWidth } from './Canvas';
import { CLOUD_HEIGHT, cloudScale } from './cloudScale';
import { Legend } from './Legend';
import { Marker } from './markers';
import { ROUND_LINE, tenths } from './paths';
import { Readout } from './Readout';

/** From this many on, dots are drawn smaller. */
const CROWDED = 150;

const CloudPlot = memo(function CloudPlot({ cloud, scale }: { cloud: Cloud; scale: ReturnType<typeof cloudScale> }) {
  const { colors } = useTheme();
  const { spotOf, isShown, count } = scale;
  const dotsPath = (dots: readonly CloudDot[]) =>
    dots
      .filter(isShown)
      .map(spotOf)
      .map(({ x, y }) => `M${tenths(x)} ${tenths(y)}h.01`)
      .join('');
  const stairs = cloud.fastest
    .filter(isShown)
    .map(spotOf)
    .map(({ x, y }, index) => `${index === 0 ? `M${MARGIN.left} ` : 'V'}${tenths(y)}H${tenths(x)}`);
  const own = spotOf(cloud.own);
  const size = count < CROWDED ? 7 : 3.5;
  return (
    <Axes width={scale.width} height={CLOUD_HEIGHT} across={scale.across} up={scale.up}>
      <Path d={dotsPath(cloud.others)} stroke={colors.muted} strokeWidth={size} {...ROUND_LINE} />
      <Path d={stairs.join('')} stroke={colors.gold} strokeWidth={1.5} {...ROUND_LINE} />
      <Path
        d={dotsPath(cloud.recent)}
        stroke={colors.distanceShades[2]}
        strokeWidth={Math.max(5.5, size)}
        {...ROUND_LINE}
      />
      <Circle cx={own.x} cy={own.y} r={7.5} fill={colors.text} stroke={colors.card} strokeWidth={2.5} />
    </Axes>
  );
});

interface Props {
  cloud: Cloud;
  /** Of the marked run, where that is not the open one. */
  ownName?: string;
  units: Units;
  onOpen: (run: Run) => void;
}

/** Distance against pace, with a dot for each run. */
export function CloudChart({ cloud, ownName, units, onOpen }: Props) {
  const { colors } = useTheme();
  const box = useWidth();
  const scale = useMemo(() => cloudScale(cloud, units, box.width), [cloud, units, box.width]);
  const [chosen, setChosen] = useState<CloudDot | null>(null);
  const { own, recent, fastest } = cloud;
  return (
    <Column $gap="sm">
      <Canvas
        summary={t('Distance against pace for {count, number} runs. This one is {distance} at {pace}.', {
          count: scale.count,
          distance: formatDistance(own.run.distanceM, units, 1),
          pace: paceText(own.paceSecPerKm, units),
        })}
        box={box}
        height={CLOUD_HEIGHT}
        onPoint={(spot) => setChosen(scale.nearest(spot))}
      >
        <CloudPlot cloud={cloud} scale={scale} />
        {chosen && <Marker {...scale.spotOf(chosen)} tone="accent" />}
      </Canvas>
      {chosen ? (
        <Readout
          title={formatDay(chosen.run.day)}
          note={formatDistance(chosen.run.distanceM, units)}
          value={paceText(chosen.paceSecPerKm, units)}
          onPress={chosen.run.id === own.run.id && !ownName ? undefined : () => onOpen(chosen.run)}
        />
      ) : (
        <Legend
          items={[
            { label: ownName ?? t('This run'), sign: [colors.text] },
            recent.length > 0 && { label: t('90 days before'), sign: [colors.distanceShades[2]] },
            fastest.length > 0 && { label: t('Fastest'), sign: [colors.gold] },
          ]}
        />
      )}
    </Column>
  );
}
