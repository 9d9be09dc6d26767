import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import {useSessionManager} from '../../context/SessionContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAppSelector} from '../../hooks/useStore';
import {selectLoadStatus} from '../records/selectors';
import {buildReminders} from './deviceEntries';
import {selectOwnAppointments} from './selectors';

export function useAppointmentReminders(): void {
  const {t} = useTranslation();
  const {pushService, crashReporter} = useDevice();
  const {clock} = useWorkspace();
  const sessionManager = useSessionManager();
  const appointments = useAppSelector(selectOwnAppointments);
  const isLoaded = useAppSelector(state => selectLoadStatus(state, 'appointments') === 'loaded');

  useEffect(() => {
    if (isLoaded) {
      pushService.setReminders(buildReminders(appointments, clock.getTime(), t)).catch(crashReporter.recordError);
    }
  }, [appointments, isLoaded, pushService, crashReporter, clock, t]);

  // Android also unmounts the app when it destroys the activity, and the reminders must outlive that.
  useEffect(
    () => () => {
      if (sessionManager.getState().status === 'signedOut') {
        pushService.setReminders([]).catch(crashReporter.recordError);
      }
    },
    [sessionManager, pushService, crashReporter],
  );
}
