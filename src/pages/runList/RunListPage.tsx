import { observer } from 'mobx-react';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { Column } from '../../components/layout/flex';
import { usePullToRefresh } from '../../components/layout/Screen';
import { Hint } from '../../components/text/messages';
import type { RunListItem } from '../../interfaces/analysis';
import { formatNoMatch } from '../../modules/format/runList';
import { t } from '../../modules/format/words';
import type { RunListStore } from '../../stores/screens/RunListStore';
import { useStores } from '../../stores/useStores';
import type { PageProps } from '../navigation';
import { NoRuns } from '../parts/NoRuns';
import { RunItem } from '../parts/RunItem';
import { LimitBanner } from '../parts/RunsScreen';
import { SyncFailureNotice } from '../parts/SyncStatus';
import { UnmeasuredItem } from '../parts/UnmeasuredItem';
import { ListControls } from './ListControls';
import { ListSummary } from './ListSummary';
import { MonthHeading } from './MonthHeading';

const Empty = observer(function Empty({ list }: { list: RunListStore }) {
  const { runs } = useStores();
  if (list.isSearched) return <Hint>{formatNoMatch(list.coverage)}</Hint>;
  const reason = list.isAllLocked
    ? t('These runs are locked, so they are listed only under Newest.')
    : t('No runs to show here.');
  return <Column $gap="md">{runs.listedCount === 0 ? <NoRuns /> : <Hint>{reason}</Hint>}</Column>;
});

const Header = observer(function Header({ list }: { list: RunListStore }) {
  const { runs } = useStores();
  const { space } = useTheme();
  return (
    <Column $gap="sm" style={{ paddingTop: space.sm }}>
      {runs.listedCount > 0 && <SyncFailureNotice />}
      {(list.order !== 'newest' || list.isSearched) && <LimitBanner />}
      {list.summary && <ListSummary summary={list.summary} />}
    </Column>
  );
});

function renderItem({ item }: { item: RunListItem }) {
  if ('heads' in item) return <MonthHeading heading={item} />;
  return (
    <RowGround $isLocked={'run' in item && item.isLocked}>
      {'run' in item ? (
        <RunItem run={item.run} isLocked={item.isLocked} />
      ) : (
        <UnmeasuredItem recording={item.unmeasured} />
      )}
    </RowGround>
  );
}

export const RunListPage = observer(function RunListPage({ route }: PageProps<'RunList'>) {
  const stores = useStores();
  const [list] = useState(() => stores.listRuns(route.params?.scope));
  useEffect(() => list.follow(), [list]);
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { items, order, year, month, kind, query } = list;
  // Each new choice starts at its top. A list that is built anew would lose its keyboard inset.
  const rows = useRef<FlatList<RunListItem>>(null);
  useEffect(() => rows.current?.scrollToOffset({ offset: 0, animated: false }), [order, year, month, kind, query]);
  // Counted from the list's own header.
  const headings = useMemo(() => items.flatMap((item, index) => ('heads' in item ? [index + 1] : [])), [items]);
  return (
    <>
      <ListControls list={list} />
      <FlatList
        ref={rows}
        testID="run-list"
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        stickyHeaderIndices={headings}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        initialNumToRender={10}
        windowSize={5}
        ListHeaderComponent={<Header list={list} />}
        ListEmptyComponent={<Empty list={list} />}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.xl + bottom }}
        {...usePullToRefresh(() => stores.pipeline.retry())}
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
