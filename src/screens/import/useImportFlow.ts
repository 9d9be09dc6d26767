import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {IMPORT_LIMITS, type ImportKind} from '../../../server/src/domain/imports';
import {formatNumber} from '../../../server/src/domain/formatting';
import {LIMITS} from '../../../server/src/domain/limits';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {sendImport} from '../../features/imports/sendImport';
import {describeError} from '../../locales/describeError';
import type {ImportMapping, ImportResult} from '../../services/api.generated';
import {getProblem} from '../../services/requestError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMIT_LABELS = {
  megabytes: LIMITS.uploadBytes / BYTES_PER_MEGABYTE,
  rowCount: formatNumber(IMPORT_LIMITS.rowCount),
};

export interface ReadFile {
  fileName: string;
  /** The latest dry run, or the outcome once `step` is `done`. */
  result: ImportResult;
}

type ImportState =
  | {step: 'file'}
  | ({step: 'columns' | 'preview' | 'done'} & ReadFile)
  | ({step: 'applying'; importId: string} & ReadFile);

/** The steps of an import. The server keeps nothing between them, so each request sends the file again. */
export function useImportFlow(kind: ImportKind) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {documentPicker, fileStorage, crashReporter} = useDevice();
  const {session, engine, storageScope} = useWorkspace();
  const [filePath] = useState(() => `${storageScope}/imports/${createId()}`);
  const [state, setState] = useState<ImportState>({step: 'file'});
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const lastRequest = useRef<Promise<unknown>>(undefined);

  // An import that the user left goes on, so its file is removed only after the request has ended.
  useEffect(
    () => () =>
      void Promise.allSettled([lastRequest.current])
        .then(() => fileStorage.remove(filePath))
        .catch(error => crashReporter.recordError(error)),
    [fileStorage, filePath, crashReporter],
  );

  function sendFile(mapping: ImportMapping, importId?: string): Promise<ImportResult> {
    const request = fileStorage
      .getUploadPart(filePath, 'application/octet-stream')
      .then(file => sendImport(session.client, {kind, file, mapping, importId}));
    lastRequest.current = request;
    return request;
  }

  async function runStep(step: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await step();
    } catch (error) {
      const isPastLimit = getProblem(error).status === 413;
      setErrorMessage(isPastLimit ? t('imports.file.pastLimit', LIMIT_LABELS) : describeError(error, t));
    } finally {
      setIsBusy(false);
    }
  }

  async function pickFile(): Promise<void> {
    const document = await documentPicker.pickSpreadsheet();
    if (document.status === 'cancelled') {
      return;
    }
    if ((document.sizeBytes ?? 0) > LIMITS.uploadBytes) {
      setErrorMessage(t('imports.file.pastLimit', LIMIT_LABELS));
      return;
    }
    await fileStorage.copyFromUri(document.uri, filePath);
    setState({step: 'columns', fileName: document.name, result: await sendFile({})});
  }

  async function applyFile({fileName, result}: ReadFile): Promise<void> {
    const importId = createId();
    setState({step: 'applying', fileName, result, importId});
    try {
      setState({step: 'done', fileName, result: await sendFile(result.mapping, importId)});
    } catch {
      setState({step: 'preview', fileName, result});
      setErrorMessage(t('imports.apply.interrupted'));
      if (!navigation.isFocused()) {
        showToast(t('imports.apply.interrupted'), {tone: 'danger'});
      }
    }
    void engine.synchronize();
  }

  function changeStep(newState: ImportState): void {
    setErrorMessage(undefined);
    setState(newState);
  }

  return {
    state,
    isBusy,
    errorMessage,
    changeStep,
    pickFile: () => runStep(pickFile),
    applyFile: (file: ReadFile) => runStep(() => applyFile(file)),
    readFile: ({fileName}: ReadFile, mapping: ImportMapping, step: 'columns' | 'preview') =>
      runStep(async () => setState({step, fileName, result: await sendFile(mapping)})),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
