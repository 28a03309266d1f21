import { IconButton } from '../IconButton';

interface ZoomButtonsProps {
  /** The factor of one step inwards. */
  step: number;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

/** The visible alternative to a pinch. */
export function ZoomButtons({ step, onZoom, onFit }: ZoomButtonsProps) {
  return (
    <>
      <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / step)} />
      <IconButton icon="scan-outline" label="Fit to screen" onPress={onFit} />
      <IconButton icon="add" label="Zoom in" onPress={() => onZoom(step)} />
    </>
  );
}
