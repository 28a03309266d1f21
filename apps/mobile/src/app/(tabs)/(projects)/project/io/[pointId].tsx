import { withProject } from '../../../../../components/withProject';
import { IoDetailScreen } from '../../../../../screens/io/IoDetailScreen';

export default withProject('I/O point', IoDetailScreen);
