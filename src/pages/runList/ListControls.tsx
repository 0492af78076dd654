import { observer } from 'mobx-react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Chips } from '../../components/controls/Chips';
import { SearchField } from '../../components/controls/Field';
import { Segmented } from '../../components/controls/Segmented';
import { Column } from '../../components/layout/flex';
import { KIND_FILTERS } from '../../modules/format/kinds';
import { RunListStore } from '../../stores/RunListStore';

const ORDERS = { newest: 'Newest', longest: 'Longest', fastest: 'Fastest' };

const Search = observer(function Search({ list }: { list: RunListStore }) {
  return (
    <SearchField
      label="Search runs"
      placeholder="Name, note, route or shoe"
      value={list.query}
      onChangeText={(query) => list.setQuery(query)}
    />
  );
});

export const ListControls = observer(function ListControls({ list }: { list: RunListStore }) {
  const { space } = useTheme();
  const years = [
    { value: null, label: 'All years' },
    ...list.years.map((year) => ({ value: year, label: String(year) })),
  ];
  const kinds = [
    { value: null, label: 'All kinds' },
    ...list.kinds.map((kind) => ({ value: kind, label: KIND_FILTERS[kind] })),
  ];
  return (
    <View style={{ paddingHorizontal: space.lg }}>
      <Column $gap="sm">
        <Search list={list} />
        <Segmented label="Order" options={ORDERS} value={list.order} onChange={(order) => list.setOrder(order)} />
      </Column>
      {list.years.length > 1 && (
        <Chips label="Year" options={years} value={list.year} onChange={(year) => list.setYear(year)} />
      )}
      {list.kinds.length > 0 && (
        <Chips label="Kind" options={kinds} value={list.kind} onChange={(kind) => list.setKind(kind)} />
      )}
    </View>
  );
});
