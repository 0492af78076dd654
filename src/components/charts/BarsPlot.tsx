import { Fragment, memo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../modules/format/numbers';
import { t } from '../../modules/format/words';
import { BRICKS } from './brickLayout';
// By its path, which keeps the library's other charts out of the bundle.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useTheme } from 'styled-components/native';
import type { Bar, PeriodUnit } from '../../interfaces/analysis';
import { formatMonthName } from '../../modules/format/dates';
import { CentredLabel } from './Axes';

const PLOT_HEIGHT = BRICKS.plotHeight;
/** The library's margin above the plot. */
const TOP = 10;
export const BARS_HEIGHT = TOP + PLOT_HEIGHT + 38;
export const BARS_AXIS_WIDTH = BRICKS.left;

const MAX_BAR_WIDTH = 44;
const MIN_SLOT_FOR_NAME = 30;

/** A bar's own label, and beneath it the month or year wherever that changes. */
function labelsOf(page: readonly Bar[], index: number, unit: PeriodUnit, isNarrow: boolean): [string, string | false] {
  const { from } = page[index];
  const year = from.slice(0, 4);
  if (unit === 'year') return [isNarrow ? `’${year.slice(2)}` : year, false];
  const length = unit === 'month' ? 4 : 7;
  const begins = (at: number) =>
    at < page.length && page[at].from.slice(0, length) !== page[at - 1].from.slice(0, length);
  // The first bar is marked too, unless the next mark would run into it.
  const isMarked = index > 0 ? begins(index) : !isNarrow || !(begins(1) || (unit === 'week' && begins(2)));
  if (unit === 'month') return [formatMonthName(from, isNarrow ? 'narrow' : 'short'), isMarked && year];
  const hasYear = index === 0 || from.slice(5, 7) === '01';
  return [
    String(Number(from.slice(8))),
    isMarked &&
      (hasYear ? t('{month} ’{year}', { month: formatMonthName(from), year: year.slice(2) }) : formatMonthName(from)),
  ];
}

interface Props {
  page: readonly Bar[];
  valueOf: (bar: Bar) => number;
  ticks: readonly number[];
  width: number;
}

export const BarsPlot = memo(function BarsPlot({ page, valueOf, ticks, width }: Props) {
  const { colors, radius, type } = useTheme();
  const slot = (width - BARS_AXIS_WIDTH) / page.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.68);
  const bars = page.map((bar) => ({
    value: valueOf(bar),
    frontColor: bar.partial ? colors.distanceShades[0] : colors.distance,
  }));
  // The library's own initialSpacing counts twice on the web, so an empty bar makes the margin.
  const margin = { value: 0, barWidth: (slot - barWidth) / 2, spacing: 0 };
  return (
    <BarChart
      data={[margin, ...bars]}
      width={width - BARS_AXIS_WIDTH}
      height={PLOT_HEIGHT}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={radius.sm}
      barBorderTopRightRadius={radius.sm}
      maxValue={ticks[ticks.length - 1]}
      noOfSections={ticks.length - 1}
      yAxisLabelTexts={ticks.map((tick) => formatNumber(tick))}
      yAxisLabelWidth={BARS_AXIS_WIDTH}
      yAxisTextStyle={{ ...type.axis, color: colors.secondary }}
      yAxisThickness={0}
      xAxisColor={colors.separator}
      rulesType="solid"
      rulesColor={colors.separator}
      allowFontScaling={false}
      disablePress
      disableScroll
    />
  );
});

export function BarLabels({ page, unit, width }: { page: readonly Bar[]; unit: PeriodUnit; width: number }) {
  const slot = (width - BARS_AXIS_WIDTH) / page.length;
  return page.map(({ from, partial }, index) => {
    const [own, beneath] = labelsOf(page, index, unit, slot < MIN_SLOT_FOR_NAME);
    const x = BARS_AXIS_WIDTH + (index + 0.5) * slot;
    return (
      <Fragment key={from}>
        <CentredLabel x={x} top={TOP + PLOT_HEIGHT + 5}>
          {own + (partial ? '*' : '')}
        </CentredLabel>
        {beneath && (
          <CentredLabel
            x={Math.min(x, width - (beneath.length > 4 ? 20 : 14))}
            top={TOP + PLOT_HEIGHT + 20}
            tone="text"
          >
            {beneath}
          </CentredLabel>
        )}
      </Fragment>
    );
  });
}

/** The band behind the chosen bar. */
export function BarBand({ index, count, width }: { index: number; count: number; width: number }) {
  const { colors, radius } = useTheme();
  const slot = (width - BARS_AXIS_WIDTH) / count;
  const bandWidth = Math.min(slot, MAX_BAR_WIDTH + 12);
  const box = {
    left: BARS_AXIS_WIDTH + (index + 0.5) * slot - bandWidth / 2,
    width: bandWidth,
    top: 0,
    height: TOP + PLOT_HEIGHT + 20,
  };
  return <View style={{ position: 'absolute', borderRadius: radius.sm, backgroundColor: colors.fill, ...box }} />;
}
