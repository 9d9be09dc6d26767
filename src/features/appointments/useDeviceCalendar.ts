import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAction} from '../../hooks/useAction';
import {useAppSelector} from '../../hooks/useStore';
import {selectLoadStatus} from '../records/selectors';
import {DeviceCalendarSync} from './deviceCalendarSync';
import {buildCalendarEvents} from './deviceEntries';
import {selectAppointments} from './selectors';

export interface DeviceCalendarSetting {
  isEnabled: boolean;
  changeEnabled(isEnabled: boolean): void;
}

/** Mirrors the user's appointments in the device calendar while the setting is on. Mount it once. */
export function useDeviceCalendar(): DeviceCalendarSetting {
  const {t} = useTranslation();
  const device = useDevice();
  const {session, storageScope} = useWorkspace();
  const showToast = useToast();
  const {runAction} = useAction();
  const appointments = useAppSelector(selectAppointments);
  const isLoaded = useAppSelector(state => selectLoadStatus(state, 'appointments') === 'loaded');
  const [isEnabled, setIsEnabled] = useState(false);
  const userId = session.identity.user.id;
  const settingKey = `${storageScope}/isDeviceCalendarEnabled`;
  const calendarSync = useMemo(() => new DeviceCalendarSync(device, userId), [device, userId]);

  const saveSetting = useCallback(
    (value: boolean) => {
      setIsEnabled(value);
      return device.keyValueStorage.setItem(settingKey, String(value));
    },
    [device, settingKey],
  );

  useEffect(() => {
    device.keyValueStorage
      .getItem(settingKey)
      .then(value => setIsEnabled(value === 'true'), device.crashReporter.recordError);
  }, [device, settingKey]);

  useEffect(() => {
    // Access can be revoked in the device's settings while the toggle is on.
    async function disableAfterFailure(): Promise<void> {
      const isDenied = (await device.permissions.requestPermission('calendar')) === 'denied';
      showToast(t(isDenied ? 'calendar.deviceSync.denied' : 'calendar.deviceSync.failed'), {tone: 'warning'});
      await saveSetting(false);
    }
    if (isEnabled && isLoaded) {
      calendarSync
        .replaceEvents(buildCalendarEvents(appointments, userId, t))
        .catch(disableAfterFailure)
        .catch(device.crashReporter.recordError);
    }
  }, [isEnabled, isLoaded, appointments, userId, calendarSync, device, saveSetting, showToast, t]);

  async function enableSync(): Promise<void> {
    if ((await device.permissions.requestPermission('calendar')) === 'denied') {
      showToast(t('calendar.deviceSync.denied'), {tone: 'warning'});
      return;
    }
    await saveSetting(true);
    showToast(t('calendar.deviceSync.enabled'));
  }

  async function disableSync(): Promise<void> {
    await saveSetting(false);
    await calendarSync
      .replaceEvents(new Map())
      .catch(() => showToast(t('calendar.deviceSync.failed'), {tone: 'warning'}));
  }

  return {isEnabled, changeEnabled: value => void runAction(value ? enableSync : disableSync)};
}
