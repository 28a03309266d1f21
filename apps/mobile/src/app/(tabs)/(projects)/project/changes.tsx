import { withProject } from '../../../../components/withProject';
import { ChangeLogScreen } from '../../../../screens/change-log/ChangeLogScreen';

export default withProject('Change Log', ChangeLogScreen);
