import { useServices } from '../../hooks/useRuntime';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface CameraDeniedNoticeProps {
  /** What the user can do without the camera. It completes a sentence after "or". */
  alternative: string;
}

export function CameraDeniedNotice({ alternative }: CameraDeniedNoticeProps) {
  const { system } = useServices();
  return (
    <Notice
      tone="warning"
      icon="camera-outline"
      title="Ferrule may not use the camera"
      message={`Allow the camera for Ferrule in your device's settings, or ${alternative}.`}
    >
      <Button label="Open settings" onPress={() => system.openAppSettings()} />
    </Notice>
  );
}
