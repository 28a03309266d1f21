import type { AppRuntime } from '../../runtime/AppRuntime';
import type { RenderedImage } from '../../services';
import { HeroButton } from '../HeroButton';
import { runAction } from '../overlay/dialogs';
import { presentOverlay } from '../overlay/Portal';
import { Sheet } from '../overlay/Sheet';
import { CameraDeniedNotice } from './CameraDeniedNotice';

/** Enough to read a terminal label. */
export const PHOTO_MAX_EDGE = 1600;
/** Enough to read an A3 drawing. */
export const DRAWING_MAX_EDGE = 3000;

type Services = AppRuntime['services'];

function promptForSource(services: Services, isCameraDenied: boolean) {
  return presentOverlay<'camera' | 'library' | undefined>((close) => (
    <Sheet title="Add a photo" onClose={() => close(undefined)}>
      {isCameraDenied && <CameraDeniedNotice alternative="pick a photo from the library instead" />}
      <HeroButton
        isPrimary={!isCameraDenied}
        icon="camera-outline"
        title="Take a photo"
        onPress={() => close('camera')}
      />
      <HeroButton
        isPrimary={isCameraDenied}
        icon="images-outline"
        title="Pick from library"
        onPress={() => close('library')}
      />
    </Sheet>
  ));
}

/**
 * Asks for a source, and resolves with a downscaled temporary image for `MediaStore.addImage`. Resolves with
 * undefined if the user cancels or an error has been shown.
 */
export function pickPhoto(services: Services, maxEdge = PHOTO_MAX_EDGE): Promise<RenderedImage | undefined> {
  return runAction('The photo could not be added', async () => {
    let source = await promptForSource(services, false);
    while (source) {
      const pickedFile = await services.pickers.pickImage(source);
      if (pickedFile === 'cancelled') break;
      if (pickedFile !== 'denied') {
        return services.images
          .resizeImage(pickedFile.path, { maxEdge })
          .finally(() => services.files.deletePath(pickedFile.path));
      }
      source = await promptForSource(services, true);
    }
    return undefined;
  });
}
