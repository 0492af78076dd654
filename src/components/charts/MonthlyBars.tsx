import { useState } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native';
import type { MonthDistance } from '../../interfaces/analysis';
import type { Month } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatMonth, formatMonthName } from '../../modules/format/dates';
import { distanceMeasure, formatNumber, measureText } from '../../modules/format/measures';
import { inUnits } from '../../modules/format/units';
import { IconButton } from '../Button';
import { Column, Fill, Row } from '../layout';
import { Text } from '../Text';
import { axisTicks } from './axis';
import { Canvas } from './Canvas';
import { Readout } from './Readout';

const MONTHS_PER_PAGE = 12;
const PLOT_HEIGHT = 140;
/** The library's margin above the plot, and the row of month names. */
const MARGINS_HEIGHT = 36;
const AXIS_WIDTH = 36;
const MAX_BAR_WIDTH = 44;
const MIN_SLOT_FOR_NAME = 30;

const nameOf = ({ month, partial }: MonthDistance) => `${formatMonth(month)}${partial ? ' (partial)' : ''}`;

function Bars({
  page,
  chosen,
  units,
  width,
}: {
  page: MonthDistance[];
  chosen: MonthDistance;
  units: Units;
  width: number;
}) {
  const { colors, radius, type } = useTheme();
  const ticks = axisTicks(0, Math.max(...page.map(({ distanceM }) => inUnits(distanceM, units))));
  const slot = (width - AXIS_WIDTH) / page.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.68);
  const bars = page.map((month) => ({
    value: inUnits(month.distanceM, units),
    frontColor: month === chosen ? colors.accent : colors.accentSoft,
    labelComponent: () => (
      <Text variant="axis" tone={month === chosen ? 'text' : 'secondary'} align="center">
        {formatMonthName(month.month).slice(0, slot < MIN_SLOT_FOR_NAME ? 1 : undefined) + (month.partial ? '*' : '')}
      </Text>
    ),
  }));
  // The library's own initialSpacing counts twice on the web, so an empty bar makes the margin.
  const margin = { value: 0, barWidth: (slot - barWidth) / 2, spacing: 0 };
  return (
    <BarChart
      data={[margin, ...bars]}
      width={width - AXIS_WIDTH}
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
      yAxisLabelWidth={AXIS_WIDTH}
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
}

/** Twelve months at a time, the newest first in view, so that ten years draw as fast as one. */
export function MonthlyBars({ months, units }: { months: MonthDistance[]; units: Units }) {
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);
  const newest = months.length - 1;
  const found = months.findIndex(({ month }) => month === chosenMonth);
  const chosenIndex = found < 0 ? newest : found;
  const pageEnd = newest - Math.floor((newest - chosenIndex) / MONTHS_PER_PAGE) * MONTHS_PER_PAGE;
  const pageStart = Math.max(0, pageEnd - MONTHS_PER_PAGE + 1);
  const page = months.slice(pageStart, pageEnd + 1);
  const chosen = months[chosenIndex];
  const measureOf = (month: MonthDistance) => distanceMeasure(month.distanceM, units, 1);

  function chooseAt(x: number, _y: number, width: number) {
    const index = Math.floor(((x - AXIS_WIDTH) / (width - AXIS_WIDTH)) * page.length);
    setChosenMonth(page[Math.min(Math.max(index, 0), page.length - 1)].month);
  }

  const range = [...new Set([page[0], page[page.length - 1]].map(({ month }) => formatMonth(month)))].join(' – ');
  return (
    <Column $gap="sm">
      <Row $gap="xs">
        <Fill>
          <Readout caption={nameOf(chosen)} measure={measureOf(chosen)} />
        </Fill>
        {months.length > MONTHS_PER_PAGE && (
          <>
            <IconButton
              icon="back"
              label="Earlier months"
              disabled={pageStart === 0}
              onPress={() => setChosenMonth(months[pageStart - 1].month)}
            />
            <IconButton
              icon="forward"
              label="Later months"
              disabled={pageEnd === newest}
              onPress={() => setChosenMonth(months[pageEnd + MONTHS_PER_PAGE].month)}
            />
          </>
        )}
      </Row>
      <Canvas
        summary={`Monthly distance. ${page.map((month) => `${nameOf(month)}: ${measureText(measureOf(month))}`).join('. ')}.`}
        height={PLOT_HEIGHT + MARGINS_HEIGHT}
        onTap={chooseAt}
      >
        {(width) => <Bars page={page} chosen={chosen} units={units} width={width} />}
      </Canvas>
      <Text variant="caption" tone="secondary">
        {`${range}, in ${units}.`}
        {page.some(({ partial }) => partial) && '\n* Partial: its older runs are locked.'}
      </Text>
    </Column>
  );
}
