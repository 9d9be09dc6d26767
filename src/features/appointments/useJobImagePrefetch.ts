import {useEffect} from 'react';
import {isOpenAppointmentStatus} from '../../../server/src/domain/appointments';
import {getThumbnailUrl} from '../../../server/src/domain/protocol';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAppSelector} from '../../hooks/useStore';
import {selectOwnAppointments} from './selectors';

/** Downloads the thumbnails of the user's open jobs, since an installer has no catalog to take them from. */
export function useJobImagePrefetch(): void {
  const {imageCache} = useWorkspace();
  const jobs = useAppSelector(selectOwnAppointments);
  const isOnline = useAppSelector(state => state.syncStatus.connection === 'online');

  useEffect(() => {
    let isCurrent = isOnline;
    const thumbnailUrls = jobs
      .filter(job => isOpenAppointmentStatus(job.status))
      .flatMap(job => [...job.materials.flatMap(material => material.imageUrl ?? []), ...job.photoUrls])
      .map(getThumbnailUrl);
    void imageCache.prefetchImages(thumbnailUrls, () => isCurrent);
    return () => {
      isCurrent = false;
    };
  }, [imageCache, jobs, isOnline]);
}
