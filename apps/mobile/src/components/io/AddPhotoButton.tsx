import { createEditTransaction } from '../../domain/io/pointEdits';
import type { IoPoint } from '../../domain/io/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { Button } from '../Button';
import { pickPhoto } from '../media/pickPhoto';
import { runAction } from '../overlay/dialogs';

/** Adds the photo of `point`, or replaces it. */
export function AddPhotoButton({ point }: { point: IoPoint }) {
  const { services } = useRuntime();
  const { store } = useSession();
  const addPhoto = async () => {
    const image = await pickPhoto(services);
    if (!image) return;
    await runAction('The photo could not be added', () => {
      // `point` may have changed while the picker was open.
      const points = store.getState().ioPoints.filter(({ id }) => id === point.id);
      const photoFile = store.media.addImage(image.path);
      const transaction = createEditTransaction(store.context, points, { photoFile });
      if (transaction) store.commitTransaction(transaction);
    });
  };
  return point.photoFile ? (
    <Button isStretched label="Replace photo" onPress={addPhoto} />
  ) : (
    <Button icon="camera-outline" label="Add photo" onPress={addPhoto} />
  );
}
