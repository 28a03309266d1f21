import { withProject } from '../../../../components/withProject';
import { LogListScreen } from '../../../../screens/trends/LogListScreen';

export default withProject('Logs', LogListScreen);
