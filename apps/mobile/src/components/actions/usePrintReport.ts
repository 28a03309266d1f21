import { formatDate } from '../../domain/common/format';
import type { TaskMonitor } from '../../domain/common/task';
import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { renderReport } from '../../reports/renderReport';
import type { ReportContent } from '../../reports/types';
import { sanitizeFileName } from '../../storage/paths';
import { showMenu, type MenuItem } from '../overlay/dialogs';
import { runTask } from '../overlay/runTask';

type ReportBuilder = (monitor: TaskMonitor) => ReportContent | Promise<ReportContent>;

/** Sends a report of the open project to the system's print dialog or, as a PDF, to its share sheet. */
export function usePrintReport() {
  const { print } = useServices();
  const { store } = useSession();

  const outputReport = (destination: 'print' | 'share', buildReport: ReportBuilder) =>
    runTask({ title: 'Building the PDF', failureTitle: 'The PDF could not be made' }, async (monitor) => {
      const report = {
        ...(await buildReport(monitor)),
        projectName: store.getState().project.name,
        createdAtMs: store.context.getTimeMs(),
      };
      const html = await renderReport(report, monitor);
      await monitor.reportProgress(1);
      if (destination === 'print') await print.printHtml(html);
      else
        await print.sharePdf(
          html,
          sanitizeFileName(`${report.projectName} - ${report.title} - ${formatDate(report.createdAtMs)}.pdf`),
        );
    });

  const createPrintItems = (buildReport: ReportBuilder): MenuItem[] => [
    { label: 'Print', icon: 'print-outline', onSelect: () => outputReport('print', buildReport) },
    { label: 'Share PDF', icon: 'share-outline', onSelect: () => outputReport('share', buildReport) },
  ];

  const showPrintMenu = (title: string, buildReport: ReportBuilder) =>
    showMenu(title, createPrintItems(buildReport));

  return { outputReport, createPrintItems, showPrintMenu };
}
