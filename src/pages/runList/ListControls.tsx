import { observer } from 'mobx-react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Chips } from '../../components/controls/Chips';
import { SearchField } from '../../components/controls/Field';
import { Segmented } from '../../components/controls/Segmented';
import { Column } from '../../components/layout/flex';
import { kindFilter } from '../../modules/format/kinds';
import { t } from '../../modules/format/words';
import { RunListStore } from '../../stores/screens/RunListStore';

const orders = () => ({ newest: t('Newest'), longest: t('Longest'), fastest: t('Fastest') });

const Search = observer(function Search({ list }: { list: RunListStore }) {
  return (
    <SearchField
      label={t('Search runs')}
      placeholder={t('Name, month, route or kind')}
      value={list.query}
      onChangeText={(query) => list.setQuery(query)}
    />
  );
});

export const ListControls = observer(function ListControls({ list }: { list: RunListStore }) {
  const { space } = useTheme();
  const years = [
    { value: null, label: t('All years') },
    ...list.years.map((year) => ({ value: year, label: String(year) })),
  ];
  const kinds = [
    { value: null, label: t('All kinds') },
    ...list.kinds.map((kind) => ({ value: kind, label: kindFilter(kind) })),
  ];
  return (
    <View style={{ paddingHorizontal: space.lg }}>
      <Column $gap="sm">
        <Search list={list} />
        <Segmented
          label={t('Order')}
          options={orders()}
          value={list.order}
          onChange={(order) => list.setOrder(order)}
        />
      </Column>
      {list.years.length > 1 && (
        <Chips label={t('Year')} options={years} value={list.year} onChange={(year) => list.setYear(year)} />
      )}
      {list.kinds.length > 0 && (
        <Chips label={t('Kind')} options={kinds} value={list.kind} onChange={(kind) => list.setKind(kind)} />
      )}
    </View>
  );
});
