import { Button, ButtonRow } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { RecentChanges } from '../../components/changes/ChangeList';
import { AddPhotoButton } from '../../components/io/AddPhotoButton';
import { IoPointPhoto } from '../../components/io/IoPointPhoto';
import { IoStatusIcon } from '../../components/io/IoStatusIcon';
import { LiveValue } from '../../components/live/ReadingView';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { formatDateTime, formatNameList, joinDetails } from '../../domain/common/format';
import { describeCheckSource, describePathMismatch } from '../../domain/io/checkRecord';
import { listPointsSharingAddress } from '../../domain/io/duplicateAddresses';
import { getLivePath } from '../../domain/io/livePath';
import { IO_KIND_LABELS, IO_STATUS_LABELS, IO_STATUSES, type IoPoint } from '../../domain/io/types';
import { useProjectState } from '../../hooks/useSession';
import { useTrendSetup } from '../../components/actions/useTrendSetup';
import { PointFields } from './PointFields';
import { usePointActions } from './usePointActions';

const STATUS_OPTIONS = IO_STATUSES.map((status) => ({ value: status, label: IO_STATUS_LABELS[status] }));
const MAX_NAMED_DUPLICATE_COUNT = 5;

interface PointProps {
  point: IoPoint;
}

export function StatusControl({ point }: PointProps) {
  const { setStatus } = usePointActions();
  return (
    <SegmentedControl
      label="Status"
      options={STATUS_OPTIONS}
      value={point.status}
      onChange={(status) => setStatus([point.id], status)}
    />
  );
}

function DuplicateAddressNotice({ point }: PointProps) {
  const points = useProjectState((state) => state.ioPoints);
  const tags = listPointsSharingAddress(points, point).map(({ tag }) => tag);
  if (tags.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Address used twice"
      message={`${point.address} is also the address of ${formatNameList(tags, MAX_NAMED_DUPLICATE_COUNT)}.`}
    />
  );
}

function PointOverview({ point }: PointProps) {
  const path = getLivePath(point);
  const { check, status } = point;
  return (
    <RowGroup>
      <Row
        title={IO_KIND_LABELS[point.kind]}
        subtitle={path ?? 'No live value: neither the address nor the tag is a controller path.'}
        trailing={path ? <LiveValue path={path} /> : null}
      />
      {check && (
        <Row
          title={
            check.checker
              ? `${status === 'problem' ? 'Problem found' : 'Checked'} by ${check.checker}`
              : IO_STATUS_LABELS[status]
          }
          subtitle={`${formatDateTime(check.at)}\n${joinDetails(describeCheckSource(check), check.observedValues, describePathMismatch(point))}`}
          trailing={<IoStatusIcon status={status} />}
        />
      )}
    </RowGroup>
  );
}

function PhotoSection({ point }: PointProps) {
  const { removePhoto } = usePointActions();
  if (!point.photoFile) return <AddPhotoButton point={point} />;
  return (
    <>
      <IoPointPhoto tag={point.tag} photoFile={point.photoFile} />
      <ButtonRow>
        <Button isStretched label="Remove photo" onPress={() => removePhoto(point.id)} />
        <AddPhotoButton point={point} />
      </ButtonRow>
    </>
  );
}

interface IoDetailProps extends PointProps {
  onDeleted?: () => void;
}

/** The content of a scrolling column. Give it a `key` per point. */
export function IoDetail({ point, onDeleted }: IoDetailProps) {
  const { deletePoints, openLoopCheck } = usePointActions();
  const { showInTrend } = useTrendSetup();
  const path = getLivePath(point);
  const deletePoint = async () => {
    if (await deletePoints([point.id])) onDeleted?.();
  };
  return (
    <>
      <PointOverview point={point} />
      <DuplicateAddressNotice point={point} />
      <PhotoSection point={point} />
      <PointFields point={point} />
      <Button icon="checkmark-done" label="Loop check from here" onPress={() => openLoopCheck(point.id)} />
      {path ? <Button icon="pulse" label="Show in trend" onPress={() => showInTrend(path)} /> : null}
      <Section title="Changes">
        <RecentChanges targetType="io" targetId={point.id} />
      </Section>
      <Button variant="danger" icon="trash-outline" label="Delete point" onPress={deletePoint} />
    </>
  );
}
