import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {changeJobStatus, type JobStatusChange} from '../../features/appointments/commands';
import {useSubmitCommand} from '../../hooks/useAction';

export function useChangeJobStatus(
  appointmentId: string,
): (status: JobStatusChange, reason?: string) => Promise<boolean> {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  return (status, reason) =>
    submitCommand(changeJobStatus({id: createId(), appointmentId, status, reason}), t(`jobs.changed.${status}`));
}
