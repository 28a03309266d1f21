import { EmptyState } from '../../components/EmptyState';
import { ScrollColumn } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProjectState } from '../../hooks/useSession';
import { IoDetail, StatusControl } from './IoDetail';

interface IoDetailPaneProps {
  pointId: string | undefined;
}

/** The detail beside the list on a tablet. */
export function IoDetailPane({ pointId }: IoDetailPaneProps) {
  const point = useProjectState((state) => state.ioPoints.find(({ id }) => id === pointId));
  if (!point)
    return <EmptyState icon="list" title="No point selected" message="Select a point to see and edit it." />;
  return (
    <ScrollColumn key={point.id}>
      <Text role="heading" variant="sheetTitle">
        {point.tag}
      </Text>
      <StatusControl point={point} />
      <IoDetail point={point} />
    </ScrollColumn>
  );
}
