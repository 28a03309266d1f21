import { withProject } from '../../../../components/withProject';
import { LogScreen } from '../../../../screens/trends/LogScreen';

export default withProject('Log', LogScreen);
