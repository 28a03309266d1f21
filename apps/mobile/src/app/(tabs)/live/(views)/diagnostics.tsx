import { withProject } from '../../../../components/withProject';
import { DiagnosticsScreen } from '../../../../screens/diagnostics/DiagnosticsScreen';

export default withProject('Live', DiagnosticsScreen);
