import { withProject } from '../../../../../components/withProject';
import { HmiEditorScreen } from '../../../../../screens/hmi/HmiEditorScreen';

export default withProject('HMI Screen', HmiEditorScreen);
