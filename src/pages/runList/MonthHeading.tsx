import { observer } from 'mobx-react';
import { styled } from 'styled-components/native';
import { Row } from '../../components/layout/flex';
import { Caption } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Totals } from '../../interfaces/analysis';
import type { Month } from '../../interfaces/run';
import { formatLongMonth } from '../../modules/format/dates';
import { formatCount, formatDistance, formatNumber } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';

export const MonthHeading = observer(function MonthHeading({
  month,
  totals,
  lockedCount,
}: {
  month: Month;
  totals: Totals;
  lockedCount: number;
}) {
  const { units } = useStores().settings;
  const figures = [
    totals.runs > 0 && `${formatCount(totals.runs, 'run')} · ${formatDistance(totals.distanceM, units, 1)}`,
    lockedCount > 0 && `${formatNumber(lockedCount)} locked`,
  ];
  return (
    <Opaque $spread $wrap accessible role="heading">
      <Text variant="headline">{`${formatLongMonth(month)} `}</Text>
      <Caption>{figures.filter(Boolean).join(' · ')}</Caption>
    </Opaque>
  );
});

const Opaque = styled(Row)`
  padding: ${({ theme }) => `${theme.space.md}px 0 ${theme.space.xs}px`};
  background-color: ${({ theme }) => theme.colors.background};
`;
