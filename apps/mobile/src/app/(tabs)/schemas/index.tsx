import { withProject } from '../../../components/withProject';
import { SchemaListScreen } from '../../../screens/schemas/SchemaListScreen';

export default withProject('Schemas', SchemaListScreen);
