import { Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { formatCount } from '../../domain/common/format';
import { IO_KIND_OPTIONS } from '../../domain/io/pointFields';
import type { ImportPreview, ImportSettings } from '../../import-export/buildPreview';
import { countPlannedRows } from '../../import-export/summarizePlan';

interface PreviewNoticesProps {
  settings: ImportSettings;
  preview: ImportPreview;
  onChangeSettings: (settings: ImportSettings) => void;
}

const PRIORITY_RULES = {
  rank: '1 is a fault, 2 a warning, and 3 or more is info.',
  logix: 'Up to 250 is info, up to 500 a warning, and more is a fault.',
};

const EMPTY_TITLES = {
  io: 'No wired I/O points found',
  faults: 'No faults found',
  schema: 'No blocks found',
};

/** What the import concludes about the file as a whole. */
export function PreviewNotices({ settings, preview, onChangeSettings }: PreviewNoticesProps) {
  const { plan, errors, tagDescriptions } = preview;
  const { addedCount, updatedCount, unchangedCount } = countPlannedRows(plan);
  const isLogixIo = plan.type === 'io' && 'layouts' in settings.content;
  return (
    <>
      {addedCount + updatedCount + unchangedCount + errors.length === 0 && (
        <Notice
          title={EMPTY_TITLES[plan.type]}
          message={
            isLogixIo
              ? 'No module channel in this file has an alias or a comment.'
              : 'Check the list type, or choose another file.'
          }
        />
      )}
      {addedCount + updatedCount === 0 && unchangedCount > 0 && (
        <Notice tone="success" title="The project already has every valid row" />
      )}
      {tagDescriptions.length > 0 && (
        <Notice
          icon="pricetags-outline"
          title={formatCount(tagDescriptions.length, 'tag description')}
          message="The Tag Browser will show and search them."
        />
      )}
      {plan.type === 'io' && plan.usesDefaultKind && (
        <Section title="The file gives no kind. Import as">
          <SegmentedControl
            label="Kind"
            options={IO_KIND_OPTIONS}
            value={settings.defaultKind}
            onChange={(defaultKind) => onChangeSettings({ ...settings, defaultKind })}
          />
        </Section>
      )}
      {plan.type === 'faults' && plan.priorityScale && (
        <Notice title="The priorities are numbers" message={PRIORITY_RULES[plan.priorityScale]} />
      )}
      {plan.type === 'schema' && plan.automaticPositionCount > 0 && (
        <Notice
          icon="git-network-outline"
          title={`${formatCount(plan.automaticPositionCount, 'block')} without a position`}
          message="The import arranges them by their links."
        />
      )}
    </>
  );
}
