import { RowGroup, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useExportList } from '../../components/actions/useExportList';
import { formatCount } from '../../domain/common/format';
import { useProjectState } from '../../hooks/useSession';
import type { ExportList } from '../../import-export/export/createListTables';
import { LIST_LABELS } from '../../import-export/listTypes';
import { RECORD_NOUNS } from '../../import-export/summarizePlan';

const LIST_ICONS = { io: 'list-outline', faults: 'warning-outline', schema: 'git-network-outline' } as const;

export function ExportSection() {
  const { showExportMenu } = useExportList();
  const points = useProjectState((state) => state.ioPoints);
  const definitions = useProjectState((state) => state.alarmDefinitions);
  const schemas = useProjectState((state) => state.schemas);
  const entries: { title: string; count: number; list: ExportList }[] = [
    { title: LIST_LABELS.io, count: points.length, list: { type: 'io', points } },
    { title: LIST_LABELS.faults, count: definitions.length, list: { type: 'faults', definitions } },
    ...schemas.map((schema) => ({
      title: schema.name,
      count: schema.blocks.length,
      list: { type: 'schema' as const, schema },
    })),
  ];
  return (
    <Section title="Export" footnote="As XLSX or CSV. Photos and images are not included.">
      <RowGroup>
        {entries.map(({ title, count, list }, index) => (
          <Row
            key={index}
            icon={LIST_ICONS[list.type]}
            title={title}
            accessibilityLabel={`Export ${title}`}
            subtitle={formatCount(count, RECORD_NOUNS[list.type])}
            trailing={<Icon name="share-outline" color="muted" />}
            disabled={count === 0}
            onPress={() => showExportMenu(list)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
