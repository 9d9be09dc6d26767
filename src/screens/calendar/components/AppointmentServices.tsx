import {createContext, type ReactNode} from 'react';
import {useAppointmentReminders} from '../../../features/appointments/useAppointmentReminders';
import {useDeviceCalendar, type DeviceCalendarSetting} from '../../../features/appointments/useDeviceCalendar';
import {useJobImagePrefetch} from '../../../features/appointments/useJobImagePrefetch';

export const DeviceCalendarContext = createContext<DeviceCalendarSetting | null>(null);

/** Keeps the reminders, the job images and the device calendar current, whichever screen is open. */
export function AppointmentServices({children}: {children: ReactNode}) {
  useAppointmentReminders();
  useJobImagePrefetch();
  return <DeviceCalendarContext.Provider value={useDeviceCalendar()}>{children}</DeviceCalendarContext.Provider>;
}
