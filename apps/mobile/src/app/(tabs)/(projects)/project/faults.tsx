import { withProject } from '../../../../components/withProject';
import { FaultListScreen } from '../../../../screens/faults/FaultListScreen';

export default withProject('Fault List', FaultListScreen);
