import { withProject } from '../../../components/withProject';
import { SchemaEditorScreen } from '../../../screens/schemas/editor/SchemaEditorScreen';

export default withProject('Schema', SchemaEditorScreen);
