import { subHours } from 'date-fns/subHours';

import { Button, ButtonRow } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { ChipFilter } from '../../components/form/ChipFilter';
import { Sheet } from '../../components/overlay/Sheet';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { SearchField } from '../../components/form/TextField';
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from '../../domain/alarms/eventLists';
import { ALARM_SEVERITIES, ALARM_SEVERITY_LABELS } from '../../domain/alarms/types';
import { formatCount } from '../../domain/common/format';
import { useSession } from '../../hooks/useSession';

const PERIOD_OPTIONS = [
  { value: undefined, label: 'Any time' },
  { value: 1, label: '1 h' },
  { value: 8, label: '8 h' },
  { value: 24, label: '24 h' },
  { value: 168, label: '7 days' },
];
const SOURCE_OPTIONS = [
  { value: undefined, label: 'Both' },
  { value: false, label: 'Controller' },
  { value: true, label: 'Simulator' },
];

interface HistoryFilterSheetProps {
  filter: HistoryFilter;
  matchCount: number;
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
}

export function HistoryFilterSheet({ filter, matchCount, onChange, onClose }: HistoryFilterSheetProps) {
  const { context } = useSession().store;
  const updateFilter = (fields: Partial<HistoryFilter>) => onChange({ ...filter, ...fields });

  const selectPeriod = (hourCount: number | undefined) =>
    updateFilter({
      period: hourCount
        ? { hourCount, startAt: subHours(context.getTimeMs(), hourCount).toISOString() }
        : undefined,
    });
  return (
    <Sheet
      title="Filter the history"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Reset" onPress={() => onChange(EMPTY_HISTORY_FILTER)} />
          <Button
            isStretched
            variant="primary"
            label={`Show ${formatCount(matchCount, 'fault')}`}
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <SearchField
        label="Search text or tag"
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
      />
      <Section title="Severity">
        <ChipFilter
          values={ALARM_SEVERITIES}
          selectedValues={filter.severities}
          getLabel={(severity) => ALARM_SEVERITY_LABELS[severity]}
          onChange={(severities) => updateFilter({ severities })}
        />
      </Section>
      <SegmentedField
        label="Period"
        options={PERIOD_OPTIONS}
        value={filter.period?.hourCount}
        onChange={selectPeriod}
      />
      <SegmentedField
        label="Source"
        options={SOURCE_OPTIONS}
        value={filter.isSimulated}
        onChange={(isSimulated) => updateFilter({ isSimulated })}
      />
      <RowGroup>
        <SwitchRow
          title="Only not acknowledged"
          value={filter.isUnacknowledgedOnly}
          onValueChange={(isUnacknowledgedOnly) => updateFilter({ isUnacknowledgedOnly })}
        />
      </RowGroup>
    </Sheet>
  );
}
