import { router } from 'expo-router';

import { HeroButton } from '../../components/HeroButton';
import { runAction } from '../../components/overlay/dialogs';
import { useRuntime } from '../../hooks/useRuntime';
import { addSampleProject } from '../../runtime/addSampleProject';

/** For the empty Projects screen. The sample opens connected to the simulator. */
export function OpenSampleButton() {
  const runtime = useRuntime();
  const openSample = () =>
    runAction('The sample project could not be opened', async () => {
      await runtime.projects.openProject(addSampleProject(runtime).id).connect();
      router.navigate('/project');
    });
  return (
    <HeroButton
      icon="flask-outline"
      title="Open the sample project"
      subtitle="A simulated bottling line"
      onPress={openSample}
    />
  );
}
