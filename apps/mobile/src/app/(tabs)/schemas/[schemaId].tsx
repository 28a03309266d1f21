import { withProject } from '../../../components/withProject';
import { SchemaEditorScreen } from '../../../screens/schema-editor/SchemaEditorScreen';

export default withProject('Schema', SchemaEditorScreen);
