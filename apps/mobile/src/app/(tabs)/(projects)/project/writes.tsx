import { withProject } from '../../../../components/withProject';
import { WriteLogScreen } from '../../../../screens/write-log/WriteLogScreen';

export default withProject('Write Log', WriteLogScreen);
