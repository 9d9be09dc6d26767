import type {FileStorage} from '../device/deviceServices';
import type {HttpClient, HttpRequest} from '../services/httpClient';
import {RequestError, type Problem} from '../services/requestError';
import type {OutboxEntry} from './outboxEntry';
import type {VersionedRecord} from './records';

const MAX_SERVER_ERROR_COUNT = 5;
const UPLOAD_TIMEOUT_MS = 120_000;
/** Unreachable, signed out, rate limited and unavailable: none of these is a refusal of the command. */
const RETRIED_STATUSES = [0, 401, 429, 503];

const MISSING_FILE_PROBLEM: Problem = {status: 410, code: 'photo_missing', detail: 'attachmentPath does not exist'};

/** React Native reports an unreadable form part as a network error, which would be retried forever. */
async function assertFileExists(path: string, fileStorage: FileStorage): Promise<void> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await fileStorage.listFiles(directory)).some(file => `${directory}/${file.name}` === path)) {
    throw new RequestError(MISSING_FILE_PROBLEM);
  }
}

async function buildHttpRequest(entry: OutboxEntry, fileStorage: FileStorage): Promise<HttpRequest> {
  const {method, url, body, attachmentPath} = entry.request;
  const headers = {'idempotency-key': entry.id};
  if (attachmentPath === undefined) {
    return {method, url, headers, data: body};
  }
  await assertFileExists(attachmentPath, fileStorage);
  const form = new FormData();
  Object.entries(body ?? {}).forEach(([field, value]) => form.append(field, String(value)));
  form.append('file', await fileStorage.getUploadPart(attachmentPath, 'image/jpeg'));
  return {
    method,
    url,
    headers: {...headers, 'content-type': 'multipart/form-data'},
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

function applyProblem(entry: OutboxEntry, problem: Problem): OutboxEntry {
  const serverErrorCount = entry.serverErrorCount + (problem.status >= 500 ? 1 : 0);
  const isRejected = problem.status < 500 || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  return isRejected ? {...entry, serverErrorCount, status: 'rejected', problem} : {...entry, serverErrorCount};
}

/** Sends one entry and returns it with the outcome. Rejects when the outcome is unknown. */
export async function sendEntry(
  entry: OutboxEntry,
  client: HttpClient,
  fileStorage: FileStorage,
): Promise<OutboxEntry> {
  try {
    const {body, partitionName} = await client.send<VersionedRecord>(await buildHttpRequest(entry, fileStorage));
    return {...entry, status: 'acknowledged', result: partitionName ? {partitionName, record: body} : undefined};
  } catch (error) {
    if (error instanceof RequestError && !RETRIED_STATUSES.includes(error.problem.status)) {
      return applyProblem(entry, error.problem);
    }
    throw error;
  }
}
