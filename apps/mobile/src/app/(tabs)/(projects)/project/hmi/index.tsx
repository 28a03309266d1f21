import { withProject } from '../../../../../components/withProject';
import { HmiListScreen } from '../../../../../screens/hmi/HmiListScreen';

export default withProject('HMI Screens', HmiListScreen);
