import { observer } from 'mobx-react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { usePullToRefresh } from '../components/Screen';
import { useStores } from '../stores/useStores';
import { NoRuns } from './parts/NoRuns';
import { RunItem } from './parts/RunItem';
import { SyncFailureNotice } from './parts/SyncStatus';

export const RunListPage = observer(function RunListPage() {
  const { runs, sync } = useStores();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const visibleCount = runs.visible.length;
  return (
    <FlatList
      testID="run-list"
      data={runs.counted}
      extraData={visibleCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <RunItem run={item} locked={index >= visibleCount} />}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={visibleCount > 0 && sync.failure ? SyncFailureNotice : undefined}
      ListEmptyComponent={NoRuns}
      contentContainerStyle={{ gap: space.sm, padding: space.lg, paddingBottom: space.xl + bottom }}
      {...usePullToRefresh(() => sync.sync())}
    />
  );
});
