import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {useToast} from '../components/Toast';
import {useDevice} from '../context/DeviceContext';
import {useWorkspace} from '../context/WorkspaceContext';
import type {Command} from '../sync/command';
import {useRunAction} from './useAction';

/** Returns a function that picks photos, copies each to durable storage and queues its upload. */
export function usePhotoPicker(
  createUpload: (photoPath: string) => Command,
): (source: 'camera' | 'library') => Promise<boolean> {
  const {t} = useTranslation();
  const {imagePicker, fileStorage} = useDevice();
  const {engine, storageScope} = useWorkspace();
  const runAction = useRunAction();
  const showToast = useToast();

  return source =>
    runAction(async () => {
      const result = await imagePicker.pickImages(source);
      if (result.status === 'denied' || result.status === 'unavailable') {
        showToast(t(`common.photos.${result.status}.${source}`), {tone: 'warning'});
      }
      for (const uri of result.status === 'picked' ? result.uris : []) {
        const photoPath = `${storageScope}/uploads/${createId()}.jpg`;
        await fileStorage.copyFromUri(uri, photoPath);
        await engine.submitCommand(createUpload(photoPath)).catch(async (error: unknown) => {
          await fileStorage.remove(photoPath);
          throw error;
        });
      }
    });
}
