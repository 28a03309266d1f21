import { withProject } from '../../../../components/withProject';
import { ProjectHomeScreen } from '../../../../screens/project-home/ProjectHomeScreen';

export default withProject('Project', ProjectHomeScreen);
