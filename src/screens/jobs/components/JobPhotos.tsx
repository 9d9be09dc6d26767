import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {v4 as createId} from 'uuid';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {addJobPhoto} from '../../../features/appointments/commands';
import {selectRecordSyncStatus} from '../../../features/records/selectors';
import {useImageUri} from '../../../hooks/useImageUri';
import {usePhotoPicker} from '../../../hooks/usePhotoPicker';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment, JobPhoto} from '../../../services/api.generated';
import {Thumbnail} from '../../shared/Thumbnail';

const TILE_SIZE = 72;
const SOURCE_ICONS = {camera: 'camera-plus-outline', library: 'image-plus-outline'} as const;

function PhotoTile({photo, label, onPress}: {photo: JobPhoto; label: string; onPress(): void}) {
  const isUnsynced = useAppSelector(state => selectRecordSyncStatus(state, photo.id) !== undefined);
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-70">
      <Thumbnail imageUrl={photo.url} size={TILE_SIZE} />
      {isUnsynced && (
        <View className="absolute bottom-1 right-1 rounded-badge bg-card p-1">
          <Icon name="cloud-sync-outline" size={14} color="secondary" />
        </View>
      )}
    </Pressable>
  );
}

function PhotoSheet({photo, title, onClose}: {photo: JobPhoto; title: string; onClose(): void}) {
  const uri = useImageUri(photo.url, 'full');
  return (
    <Sheet isFilled isWide title={title} onClose={onClose}>
      <View className="flex-1 overflow-hidden rounded-field bg-muted">
        {uri && <Image source={{uri}} accessibilityLabel={title} resizeMode="contain" className="flex-1" />}
      </View>
    </Sheet>
  );
}

export function JobPhotos({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const pickPhotos = usePhotoPicker(photoPath => addJobPhoto({id: createId(), appointmentId: job.id, photoPath}));
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const openPhoto = job.photos.find(photo => photo.id === openPhotoId);
  const formatLabel = (photo: JobPhoto) =>
    t('jobs.log.photo', {position: job.photos.indexOf(photo) + 1, total: job.photos.length});

  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      {job.photos.map(photo => (
        <PhotoTile key={photo.id} photo={photo} label={formatLabel(photo)} onPress={() => setOpenPhotoId(photo.id)} />
      ))}
      {(['camera', 'library'] as const).map(source => (
        <Pressable
          key={source}
          role="button"
          aria-label={t(`common.photos.${source}`)}
          onPress={() => pickPhotos(source)}
          className="items-center justify-center rounded-field bg-primary-tint active:opacity-70"
          style={{width: TILE_SIZE, height: TILE_SIZE}}>
          <Icon name={SOURCE_ICONS[source]} size={24} color="primary-text" />
        </Pressable>
      ))}
      {openPhoto && (
        <PhotoSheet photo={openPhoto} title={formatLabel(openPhoto)} onClose={() => setOpenPhotoId(undefined)} />
      )}
    </View>
  );
}
