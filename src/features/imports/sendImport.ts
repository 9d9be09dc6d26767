import type {ImportKind} from '../../../server/src/domain/imports';
import type {ImportMapping, ImportResult} from '../../services/api.generated';
import type {HttpClient} from '../../services/httpClient';

/** Covers uploading 20 MB on a slow connection and importing 100,000 rows. */
const IMPORT_TIMEOUT_MS = 10 * 60_000;

interface ImportRequest {
  kind: ImportKind;
  file: Blob;
  mapping: ImportMapping;
  /** Applies the file under this id. Without it, the request is a dry run. */
  importId?: string;
}

/** Sends through the client directly, because the generated endpoints neither encode a form nor extend the timeout. */
export async function sendImport(
  client: HttpClient,
  {kind, file, mapping, importId}: ImportRequest,
): Promise<ImportResult> {
  const form = new FormData();
  form.append('mapping', JSON.stringify(mapping));
  form.append('dryRun', String(importId === undefined));
  if (importId !== undefined) {
    form.append('id', importId);
  }
  form.append('file', file);
  const {body} = await client.send<ImportResult>({
    method: 'POST',
    url: `/imports/${kind}`,
    headers: {'content-type': 'multipart/form-data'},
    data: form,
    timeout: IMPORT_TIMEOUT_MS,
  });
  return body;
}
