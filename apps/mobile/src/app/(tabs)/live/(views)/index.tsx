import { withProject } from '../../../../components/withProject';
import { TagBrowserScreen } from '../../../../screens/tag-browser/TagBrowserScreen';

export default withProject('Live', TagBrowserScreen);
