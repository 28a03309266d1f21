import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IoPointSummary } from '../../components/io/IoPointSummary';
import { LiveValue } from '../../components/live/ReadingView';
import { Sheet } from '../../components/overlay/Sheet';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { findBoundPoint, getElementTitle } from '../../domain/hmi/elements';
import { HMI_KIND_LABELS, type HmiElement } from '../../domain/hmi/types';
import { useProjectState } from '../../hooks/useSession';

interface ElementDetailSheetProps {
  element: HmiElement;
  isSimulating: boolean;
  onClose: () => void;
}

export function ElementDetailSheet({ element, isSimulating, onClose }: ElementDetailSheetProps) {
  const points = useProjectState((state) => state.ioPoints);
  const point = findBoundPoint(element, points);
  const openPoint = (pointId: string) => {
    onClose();
    router.navigate(`/project/io/${pointId}`);
  };
  return (
    <Sheet
      label={HMI_KIND_LABELS[element.kind]}
      title={getElementTitle(element)}
      onClose={onClose}
      footer={point && <Button label="Open in the I/O List" onPress={() => openPoint(point.id)} />}
    >
      <RowGroup>
        <Row
          title={element.tagPath || 'No controller tag'}
          trailing={isSimulating ? <Pill label="Simulation" /> : <LiveValue path={element.tagPath} />}
        />
      </RowGroup>
      {point ? (
        <IoPointSummary point={point} />
      ) : (
        <Text variant="caption">
          No I/O point has this tag. Add one to the I/O List to see its terminal, cable and photo here.
        </Text>
      )}
    </Sheet>
  );
}
