import { usePrintReport } from '../../components/usePrintReport';
import { useSession } from '../../hooks/useSession';
import { buildDatasheetReport } from '../../reports/datasheetReport';
import { readImageDataUris } from '../../runtime/readImageDataUris';

export function usePrintDatasheet() {
  const { store } = useSession();
  const { showPrintMenu } = usePrintReport();
  return () =>
    showPrintMenu('Datasheet', async (monitor) => {
      const sections = store.getState().datasheetSections;
      const imageFiles = sections.flatMap((section) => section.imageFiles);
      return buildDatasheetReport(sections, await readImageDataUris(store.media, imageFiles, monitor));
    });
}
