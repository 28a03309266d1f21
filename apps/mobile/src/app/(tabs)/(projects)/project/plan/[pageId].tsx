import { withProject } from '../../../../../components/withProject';
import { DistributionPlanScreen } from '../../../../../screens/document-pages/DocumentPagesScreen';

export default withProject('Distribution Plan', DistributionPlanScreen);
