import { observer } from 'mobx-react';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { Chips } from '../../components/controls/Chips';
import { Segmented } from '../../components/controls/Segmented';
import { Column } from '../../components/layout/flex';
import { usePullToRefresh } from '../../components/layout/Screen';
import { Hint } from '../../components/text/messages';
import type { RunListItem } from '../../interfaces/analysis';
import type { RunListStore } from '../../stores/RunListStore';
import { useStores } from '../../stores/useStores';
import type { PageProps } from '../navigation';
import { NoRuns } from '../parts/NoRuns';
import { RunItem } from '../parts/RunItem';
import { LimitBanner } from '../parts/RunsScreen';
import { SyncFailureNotice } from '../parts/SyncStatus';
import { MonthHeading } from './MonthHeading';

const ORDERS = { newest: 'Newest', longest: 'Longest', fastest: 'Fastest' };

const Controls = observer(function Controls({ list }: { list: RunListStore }) {
  const { space } = useTheme();
  const years = [
    { value: null, label: 'All years' },
    ...list.years.map((year) => ({ value: year, label: String(year) })),
  ];
  return (
    <View style={{ paddingHorizontal: space.lg, gap: space.xs }}>
      <Segmented label="Order" options={ORDERS} value={list.order} onChange={(order) => list.setOrder(order)} />
      {list.years.length > 1 && (
        <Chips label="Year" options={years} value={list.year} onChange={(year) => list.setYear(year)} />
      )}
    </View>
  );
});

const Empty = observer(function Empty({ list }: { list: RunListStore }) {
  const { runs } = useStores();
  const reason = list.isAllLocked
    ? 'These runs are locked, so they are listed only under Newest.'
    : 'No runs to show here.';
  return <Column $gap="md">{runs.counted.length === 0 ? <NoRuns /> : <Hint>{reason}</Hint>}</Column>;
});

const Header = observer(function Header({ list }: { list: RunListStore }) {
  const { runs } = useStores();
  return (
    <Column $gap="sm">
      {runs.counted.length > 0 && <SyncFailureNotice />}
      {list.order !== 'newest' && <LimitBanner />}
    </Column>
  );
});

const renderItem = ({ item }: { item: RunListItem }) =>
  'run' in item ? (
    <RowGround $isLocked={item.isLocked}>
      <RunItem run={item.run} isLocked={item.isLocked} />
    </RowGround>
  ) : (
    <MonthHeading heading={item} />
  );

export const RunListPage = observer(function RunListPage({ route }: PageProps<'RunList'>) {
  const stores = useStores();
  const [list] = useState(() => stores.listRuns(route.params?.scope));
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { items } = list;
  // Counted from the list's own header.
  const headings = useMemo(() => items.flatMap((item, index) => ('heads' in item ? [index + 1] : [])), [items]);
  return (
    <>
      <Controls list={list} />
      <FlatList
        // Another order or year starts at its top.
        key={`${list.order} ${list.year}`}
        testID="run-list"
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        stickyHeaderIndices={headings}
        initialNumToRender={10}
        windowSize={5}
        ListHeaderComponent={<Header list={list} />}
        ListEmptyComponent={<Empty list={list} />}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.xl + bottom }}
        {...usePullToRefresh(() => stores.pipeline.sync())}
      />
    </>
  );
});

const RowGround = styled.View<{ $isLocked: boolean }>`
  margin-top: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.xs}px ${theme.space.md}px`};
  border: 1px ${({ theme, $isLocked }) => ($isLocked ? `dashed ${theme.colors.muted}` : `solid ${theme.colors.card}`)};
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme, $isLocked }) => ($isLocked ? theme.colors.background : theme.colors.card)};
`;
