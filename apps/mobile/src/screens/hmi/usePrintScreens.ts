import { usePrintReport } from '../../components/actions/usePrintReport';
import { resolveTagPaths } from '../../domain/hmi/elements';
import type { HmiScreen } from '../../domain/hmi/types';
import { PENDING_READING } from '../../domain/tags/readings';
import { useSession } from '../../hooks/useSession';
import { buildHmiReport } from '../../reports/hmi/hmiReport';

/** Returns a function that offers to print or share screens. Only the `live` mode reads from the controller. */
export function usePrintScreens() {
  const { store, poller } = useSession();
  const { showPrintMenu } = usePrintReport();
  return (title: string, storedScreens: readonly HmiScreen[], mode: 'design' | 'simulation' | 'live') =>
    showPrintMenu(title, async () => {
      const { ioPoints, project } = store.getState();
      const screens = storedScreens.map((screen) => ({
        ...screen,
        elements: resolveTagPaths(screen.elements, ioPoints),
      }));
      if (mode !== 'live') return buildHmiReport(screens, ioPoints, { mode });
      const paths = screens.flatMap(({ elements }) => elements.map(({ tagPath }) => tagPath)).filter(Boolean);
      const results = await poller.readOnce(paths);
      const readings = new Map(paths.map((path, index) => [path, results[index] ?? PENDING_READING]));
      return buildHmiReport(screens, ioPoints, { mode, project, readings });
    });
}
