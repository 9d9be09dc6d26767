import {useTranslation} from 'react-i18next';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {formatAppointmentTitle} from '../../../features/appointments/deviceEntries';
import type {Appointment} from '../../../services/api.generated';
import {Thumbnail} from '../../shared/Thumbnail';
import {TYPE_STYLES} from '../appointmentStyles';
import {useScheduleFormatters} from '../useScheduleFormatters';
import {JobBadges} from './JobBadges';

export function JobRow({job, isSelected, onPress}: {job: Appointment; isSelected: boolean; onPress(): void}) {
  const {t} = useTranslation();
  const {formatSchedule} = useScheduleFormatters(job.locationId);
  const imageUrl = job.materials.find(material => material.imageUrl)?.imageUrl;
  const {icon, tone} = TYPE_STYLES[job.type];
  return (
    <ListRow
      title={formatAppointmentTitle(job, t)}
      subtitle={`${formatSchedule(job)}\n${job.address}`}
      leading={imageUrl ? <Thumbnail imageUrl={imageUrl} /> : <IconBox name={icon} tone={tone} size={48} />}
      badges={<JobBadges appointment={job} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
