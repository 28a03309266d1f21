import { withProject } from '../../../../../components/withProject';
import { LogicPagesScreen } from '../../../../../screens/document-pages/DocumentPagesScreen';

export default withProject('Logic Pages', LogicPagesScreen);
