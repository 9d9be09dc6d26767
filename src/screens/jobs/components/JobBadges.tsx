import {useTranslation} from 'react-i18next';
import {isOpenAppointmentStatus} from '../../../../server/src/domain/appointments';
import {Badge} from '../../../components/Badge';
import {selectUnsyncedPartId} from '../../../features/appointments/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import {STATUS_TONES} from '../appointmentStyles';

export function JobBadges({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const unsyncedId = useAppSelector(state => selectUnsyncedPartId(state, appointment));
  const {type, status, isOrderCancelled, materials} = appointment;
  const lacksMaterials =
    type === 'installation' &&
    status === 'scheduled' &&
    !isOrderCancelled &&
    materials.some(material => material.isUnreserved);
  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`jobs.statuses.${status}`)} />
      {isOrderCancelled && isOpenAppointmentStatus(status) && <Badge tone="danger" label={t('jobs.orderCancelled')} />}
      {lacksMaterials && <Badge tone="warning" label={t('jobs.unreserved')} />}
      {unsyncedId && <SyncBadge recordId={unsyncedId} />}
    </>
  );
}
