import { observer } from 'mobx-react';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { IconButton } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { SearchField } from '../../components/controls/Field';
import { Segmented } from '../../components/controls/Segmented';
import { Column, Fill, Row } from '../../components/layout/flex';
import { formatMonthName } from '../../modules/format/dates';
import { kindFilter } from '../../modules/format/kinds';
import { t } from '../../modules/format/words';
import type { RunListStore } from '../../stores/screens/RunListStore';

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

const Filters = observer(function Filters({ list }: { list: RunListStore }) {
  const years = [
    { value: null, label: t('All years') },
    ...list.years.map((year) => ({ value: year, label: String(year) })),
  ];
  const months = [
    { value: null, label: t('All months') },
    ...list.months.map((month) => ({ value: month, label: formatMonthName(month) })),
  ];
  const kinds = [
    { value: null, label: t('All kinds') },
    ...list.kinds.map((kind) => ({ value: kind, label: kindFilter(kind) })),
  ];
  return (
    <>
      {list.years.length > 1 && (
        <Chips label={t('Year')} options={years} value={list.year} onChange={(year) => list.setYear(year)} />
      )}
      {list.months.length > 1 && (
        <Chips label={t('Month')} options={months} value={list.month} onChange={(month) => list.setMonth(month)} />
      )}
      {list.kinds.length > 0 && (
        <Chips label={t('Kind')} options={kinds} value={list.kind} onChange={(kind) => list.setKind(kind)} />
      )}
    </>
  );
});

export const ListControls = observer(function ListControls({ list }: { list: RunListStore }) {
  const { space } = useTheme();
  const [showsFilters, setShowsFilters] = useState(false);
  const hasFilters = list.years.length > 1 || list.months.length > 1 || list.kinds.length > 0;
  // A filter that is out of sight would look like missing runs.
  function toggleFilters() {
    list.clearFilters();
    setShowsFilters(!showsFilters);
  }
  return (
    <View style={{ paddingHorizontal: space.lg }}>
      <Column $gap="sm">
        <Row $gap="xs">
          <Fill>
            <Search list={list} />
          </Fill>
          {hasFilters && (
            <IconButton
              icon={showsFilters ? 'close' : 'calendar'}
              label={t('Month or kind')}
              aria-expanded={showsFilters}
              onPress={toggleFilters}
            />
          )}
        </Row>
        <Segmented
          label={t('Order')}
          options={orders()}
          value={list.order}
          onChange={(order) => list.setOrder(order)}
        />
      </Column>
      {showsFilters && <Filters list={list} />}
    </View>
  );
});
