import { clamp } from 'ramda';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { End, Trend } from '../../interfaces/trends';
import { Digits } from '../text/Text';
import type { Tone } from '../theme';
import { MARGIN } from './axis';
import type { TrendScale } from './trendScale';

const BAR = { height: 4, leastWidth: 22 };
const LABEL = { width: 60, height: 17 };

interface Props {
  trend: Trend;
  scale: TrendScale;
  tone: Tone;
  figureOf: (value: number) => string;
}

/** A level bar with its figure at each end of a trend, so that its headline can be read off the picture. */
export function TrendEnds({ trend, scale, tone, figureOf }: Props) {
  const { colors } = useTheme();
  function draw({ fromMs, toMs, value }: End) {
    const width = Math.max(BAR.leastWidth, scale.x(toMs) - scale.x(fromMs));
    const middleFor = (size: number) =>
      clamp(MARGIN.left + size / 2, Math.max(MARGIN.left + size, scale.width) - size / 2, scale.x((fromMs + toMs) / 2));
    const top = scale.y(value) - BAR.height / 2;
    const bar = { left: middleFor(width) - width / 2, top, width, height: BAR.height, borderRadius: BAR.height };
    const label = {
      left: middleFor(LABEL.width * 0.6) - LABEL.width / 2,
      top: top < LABEL.height ? top + BAR.height : top - LABEL.height,
      width: LABEL.width,
    };
    return (
      <Fragment key={fromMs}>
        <View style={{ position: 'absolute', backgroundColor: colors[tone], ...bar }} />
        <View style={{ position: 'absolute', alignItems: 'center', ...label }}>
          <Digits
            testID="end"
            variant="caption"
            tone={tone}
            maxFontSizeMultiplier={1}
            style={{ fontWeight: '700', backgroundColor: colors.card, borderRadius: BAR.height, paddingHorizontal: 2 }}
          >
            {figureOf(value)}
          </Digits>
        </View>
      </Fragment>
    );
  }
  return [trend.earlier ?? [], trend.latest].flat().map(draw);
}
