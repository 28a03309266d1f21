import { withProject } from '../../../../components/withProject';
import { DatasheetScreen } from '../../../../screens/datasheet/DatasheetScreen';

export default withProject('Datasheet', DatasheetScreen);
