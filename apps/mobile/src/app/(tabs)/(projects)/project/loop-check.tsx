import { withProject } from '../../../../components/withProject';
import { LoopCheckScreen } from '../../../../screens/loop-check/LoopCheckScreen';

export default withProject('Loop check', LoopCheckScreen);
