import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../../components/Card';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/list/VirtualList';
import { isEventMonitored, type AlarmCoverage } from '../../domain/alarms/eventLists';
import { formatDate } from '../../domain/common/format';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import type { EventListItem } from './eventListItems';
import { EventRow } from './EventRow';

interface EventListProps {
  items: readonly EventListItem[];
  header?: ReactElement;
  /** Rendered for the item of type `historyHeader`. */
  historyHeader?: ReactElement;
  coverage: AlarmCoverage;
  onSelect: (eventId: string) => void;
  onEndReached?: () => void;
}

function DateHeading({ date }: { date: string }) {
  const isToday = date === formatDate(useCurrentTime(60_000));
  return (
    <Text variant="label" style={styles.dateHeading}>
      {isToday ? 'Today' : date}
    </Text>
  );
}

export function EventList({
  items,
  header,
  historyHeader,
  coverage,
  onSelect,
  onEndReached,
}: EventListProps) {
  const renderItem = ({ item }: { item: EventListItem }) => {
    if (item.type === 'historyHeader') return <View>{historyHeader}</View>;
    if (item.type === 'date') return <DateHeading date={item.date} />;
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow
          event={item.event}
          isMonitored={isEventMonitored(item.event, coverage)}
          onSelect={onSelect}
        />
      </RowGroupItem>
    );
  };
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
    />
  );
}

const styles = StyleSheet.create({
  dateHeading: { paddingVertical: spacing.sm },
});
