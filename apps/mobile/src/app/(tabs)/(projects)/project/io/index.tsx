import { withProject } from '../../../../../components/withProject';
import { IoListScreen } from '../../../../../screens/io/IoListScreen';

export default withProject('I/O List', IoListScreen);
