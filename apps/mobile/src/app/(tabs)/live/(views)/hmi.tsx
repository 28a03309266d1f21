import { withProject } from '../../../../components/withProject';
import { LiveHmiScreen } from '../../../../screens/hmi/LiveHmiScreen';

export default withProject('Live', LiveHmiScreen);
