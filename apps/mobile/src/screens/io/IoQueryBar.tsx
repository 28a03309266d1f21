import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { IoFilterSheet } from '../../components/io/IoFilterSheet';
import { SearchField } from '../../components/TextField';
import { clearFilters, describeFilters, type IoQuery } from '../../domain/io/pointQuery';

interface IoQueryBarProps {
  query: IoQuery;
  onChange: (query: IoQuery) => void;
}

export function IoQueryBar({ query, onChange }: IoQueryBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
        <Button
          icon={filterText ? 'funnel' : 'funnel-outline'}
          label="Filter"
          onPress={() => setIsSheetOpen(true)}
        />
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
      {isSheetOpen && (
        <IoFilterSheet query={query} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
