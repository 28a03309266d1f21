import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Row } from '../../components/Row';
import { ScrollColumn } from '../../components/Screen';
import { SearchField } from '../../components/form/TextField';
import { formatCount, joinDetails } from '../../domain/common/format';
import { createPageMatcher, MIN_SEARCHABLE_PAGE_COUNT } from '../../domain/documents/pageSearch';
import type { DocumentPage } from '../../domain/documents/types';
import { radius, useStyles, type Theme } from '../../theme';

const MAX_PREVIEW_LENGTH = 36;

interface PageListProps {
  pages: readonly DocumentPage[];
  selectedPageId?: string;
  onSelect: (page: DocumentPage) => void;
  onShowMenu: (page: DocumentPage) => void;
}

function createNotesPreview(notes: string): string {
  const singleLine = notes.replace(/\s+/g, ' ');
  return singleLine.length > MAX_PREVIEW_LENGTH
    ? `${singleLine.slice(0, MAX_PREVIEW_LENGTH).trimEnd()}…`
    : singleLine;
}

export function PageList({ pages, selectedPageId, onSelect, onShowMenu }: PageListProps) {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const matchesQuery = createPageMatcher(useDeferredValue(query));
  const rows = pages
    .map((page, index) => ({ page, pageNumber: index + 1 }))
    .filter(({ page }) => matchesQuery(page));
  return (
    <>
      {(pages.length >= MIN_SEARCHABLE_PAGE_COUNT || query !== '') && (
        <SearchField
          label="Search pages"
          placeholder={`Search ${formatCount(pages.length, 'page')}`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {rows.length === 0 ? (
        <ScrollColumn>
          <EmptyState icon="search" title="No pages match" message="The search covers names and notes." />
        </ScrollColumn>
      ) : (
        <GroupedList
          scrollResetKey={query}
          data={rows}
          keyExtractor={({ page }) => page.id}
          renderRow={({ page, pageNumber }) => (
            <Row
              title={page.name}
              subtitle={joinDetails(`Page ${pageNumber}`, createNotesPreview(page.notes))}
              accessibilityLabel={`Open ${page.name}`}
              isSelected={page.id === selectedPageId}
              leading={
                page.imageFile ? (
                  <Thumbnail mediaFile={page.imageFile} label={page.name} style={styles.thumbnail} />
                ) : (
                  <View style={[styles.thumbnail, styles.iconFrame]}>
                    <Icon name="create-outline" color="muted" />
                  </View>
                )
              }
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`More for ${page.name}`}
                  onPress={() => onShowMenu(page)}
                />
              }
              onPress={() => onSelect(page)}
            />
          )}
        />
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    thumbnail: { width: 68, height: 48 },
    iconFrame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
      backgroundColor: colors.input,
    },
  });
