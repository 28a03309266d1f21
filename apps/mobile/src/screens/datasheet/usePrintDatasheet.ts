import { usePrintReport } from '../../components/actions/usePrintReport';
import { useSession } from '../../hooks/useSession';
import { buildDatasheetReport } from '../../reports/documents/datasheetReport';
import { readImageDataUris } from '../../runtime/media/readImageDataUris';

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
