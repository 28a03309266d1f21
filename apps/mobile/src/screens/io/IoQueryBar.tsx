import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/form/TextField';
import { clearFilters, describeFilters, type IoQuery } from '../../domain/io/pointQuery';

interface IoQueryBarProps {
  query: IoQuery;
  onChange: (query: IoQuery) => void;
  onOpenFilter: () => void;
}

export function IoQueryBar({ query, onChange, onOpenFilter }: IoQueryBarProps) {
  const filterText = describeFilters({ ...query, searchText: '' });
  return (
    <>
      <ButtonRow>
        <SearchField
          label="Search points"
          placeholder="Search"
          value={query.searchText}
          onChangeText={(searchText) => onChange({ ...query, searchText })}
          style={styles.search}
        />
        <Button icon={filterText ? 'funnel' : 'funnel-outline'} label="Filter" onPress={onOpenFilter} />
      </ButtonRow>
      {filterText ? (
        <ChipGroup>
          <Chip
            icon="close"
            label={`Filter: ${filterText}`}
            onPress={() => onChange({ ...clearFilters(query), searchText: query.searchText })}
          />
        </ChipGroup>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
