import { observer } from 'mobx-react';
import { styled } from 'styled-components/native';
import { Row } from '../../components/layout/flex';
import { Caption } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { RunListHeading } from '../../interfaces/analysis';
import { formatLongMonth, formatSpan } from '../../modules/format/dates';
import { formatDistance, formatRuns } from '../../modules/format/measures';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const MonthHeading = observer(function MonthHeading({ heading }: { heading: RunListHeading }) {
  const { heads, totals, lockedCount } = heading;
  const { units } = useStores().settings;
  const figures = [
    totals.runs > 0 && dotted(formatRuns(totals.runs), formatDistance(totals.distanceM, units, 1)),
    lockedCount > 0 && t('{count, number} locked', { count: lockedCount }),
  ];
  return (
    <Opaque $spread $wrap accessible role="heading">
      <Text variant="headline">{`${typeof heads === 'string' ? formatLongMonth(heads) : formatSpan(heads)} `}</Text>
      <Caption>{dotted(...figures)}</Caption>
    </Opaque>
  );
});

const Opaque = styled(Row)`
  padding: ${({ theme }) => `${theme.space.md}px 0 ${theme.space.xs}px`};
  background-color: ${({ theme }) => theme.colors.background};
`;
