import { withProject } from '../../../../components/withProject';
import { TrendsScreen } from '../../../../screens/trends/TrendsScreen';

export default withProject('Live', TrendsScreen);
