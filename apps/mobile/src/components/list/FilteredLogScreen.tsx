import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen, ScrollColumn } from '../Screen';
import { SearchField } from '../form/TextField';
import { formatCount, formatInteger, joinDetails } from '../../domain/common/format';
import { CONTENT_MAX_WIDTH, spacing } from '../../theme';

interface FilteredLogScreenProps {
  title: string;
  /** The singular noun for an entry. */
  entryNoun: string;
  totalCount: number;
  matchCount: number;
  /** Empty while neither the filter nor the query restricts the list. */
  filterDescription: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onShowFilter: () => void;
  onClearFilter: () => void;
  onPrint: () => void;
  /** Shown while the log has no entries. */
  emptyState: ReactNode;
  /** The list of matching entries. */
  children: ReactNode;
}

/** The frame of the change log and the write log: search, filter, print and the empty states. */
export function FilteredLogScreen(props: FilteredLogScreenProps) {
  const { title, entryNoun, totalCount, matchCount, filterDescription, query, onChangeQuery } = props;
  if (totalCount === 0) {
    return (
      <Screen title={title} backHref="/project">
        {props.emptyState}
      </Screen>
    );
  }
  const showAllEntries = () => {
    onChangeQuery('');
    props.onClearFilter();
  };
  return (
    <Screen
      title={title}
      subtitle={
        filterDescription
          ? joinDetails(`${formatInteger(matchCount)} of ${formatInteger(totalCount)}`, filterDescription)
          : formatCount(totalCount, entryNoun)
      }
      backHref="/project"
      layout="fill"
      actions={
        <IconButton
          icon="print-outline"
          label={`Print ${title.toLowerCase()}`}
          disabled={matchCount === 0}
          onPress={props.onPrint}
        />
      }
    >
      <View style={styles.column}>
        <ButtonRow>
          <SearchField
            label={`Search ${entryNoun}s`}
            placeholder="Search"
            value={query}
            onChangeText={onChangeQuery}
            style={styles.search}
          />
          <Button icon="funnel-outline" label="Filter" onPress={props.onShowFilter} />
        </ButtonRow>
        {matchCount > 0 ? (
          props.children
        ) : (
          <ScrollColumn>
            <EmptyState icon="search" title={`No ${entryNoun}s match`}>
              <Button label={`Show all ${entryNoun}s`} onPress={showAllEntries} />
            </EmptyState>
          </ScrollColumn>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
