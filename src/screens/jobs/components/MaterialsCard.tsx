import {useTranslation} from 'react-i18next';
import {calculateRoomArea} from '../../../../server/src/domain/measurements';
import {Badge} from '../../../components/Badge';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Appointment, JobMaterial} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {Thumbnail} from '../../shared/Thumbnail';

function MaterialRow({material, isShortageShown}: {material: JobMaterial; isShortageShown: boolean}) {
  const {t} = useTranslation();
  const {formatBoxes, formatQuantity} = useFormatters();
  const {name, kind, qty, unit, boxes, lots, rooms, imageUrl, isUnreserved} = material;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        boxes !== null && formatBoxes(boxes),
        formatQuantity(qty, unit),
        lots.length > 0 && t('jobs.lots', {count: lots.length, lots: lots.join(', ')}),
        rooms.map(room => room.name).join(', '),
      )}
      leading={
        imageUrl ? (
          <Thumbnail imageUrl={imageUrl} />
        ) : (
          <IconBox name={kind === 'service' ? 'hammer-wrench' : 'texture-box'} size={48} />
        )
      }
      badges={isShortageShown && isUnreserved ? <Badge tone="warning" label={t('jobs.unreserved')} /> : undefined}
    />
  );
}

/** The order's materials, and the rooms that they were measured for, or else all rooms of the site. */
export function MaterialsCard({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const orderedRooms = [
    ...new Map(job.materials.flatMap(material => material.rooms).map(room => [room.id, room])).values(),
  ];
  const rooms = orderedRooms.length > 0 ? orderedRooms : job.siteRooms;
  return (
    <>
      {job.materials.length > 0 && (
        <SectionCard title={t('jobs.materials')}>
          {job.materials.map(material => (
            <MaterialRow key={material.id} material={material} isShortageShown={job.status !== 'done'} />
          ))}
        </SectionCard>
      )}
      {rooms.length > 0 && (
        <SectionCard title={t('jobs.rooms')}>
          {rooms.map(room => (
            <ListRow
              key={room.id}
              title={room.name}
              trailing={<Text isTabular>{formatQuantity(calculateRoomArea(room), 'sqft')}</Text>}
            />
          ))}
        </SectionCard>
      )}
    </>
  );
}
