import {useDevice} from '../../context/DeviceContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAction} from '../../hooks/useAction';

const EXPORT_TIMEOUT_MS = 120_000;
const EXPORT_FILE_PATH = 'export.csv';
/** The HTTP client's text decoding may drop the mark, without which Excel misreads accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads a CSV route and offers the file on the share sheet. */
export function useCsvExport(): {exportCsv(url: string, params: object, baseName: string): void; isExporting: boolean} {
  const {session} = useWorkspace();
  const {fileStorage, shareSheet} = useDevice();
  const {runAction, isRunning} = useAction();

  async function shareCsv(url: string, params: object, baseName: string): Promise<void> {
    const {body} = await session.client.send<string>({url, params, timeout: EXPORT_TIMEOUT_MS});
    await fileStorage.writeText(EXPORT_FILE_PATH, body.startsWith(BYTE_ORDER_MARK) ? body : BYTE_ORDER_MARK + body);
    const uri = await fileStorage.getUri(EXPORT_FILE_PATH);
    await shareSheet.shareFile({uri, fileName: `${baseName}.csv`, mediaType: 'text/csv'});
    await fileStorage.remove(EXPORT_FILE_PATH);
  }

  return {
    exportCsv: (url, params, baseName) => runAction(() => shareCsv(url, params, baseName)),
    isExporting: isRunning,
  };
}
