import { withProject } from '../../../../components/withProject';
import { LiveFaultsScreen } from '../../../../screens/faults/LiveFaultsScreen';

export default withProject('Live', LiveFaultsScreen);
