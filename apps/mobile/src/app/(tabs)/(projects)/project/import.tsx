import { withProject } from '../../../../components/withProject';
import { ImportScreen } from '../../../../screens/import/ImportScreen';

export default withProject('Import / Export', ImportScreen);
