import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/SwitchRow';
import {useRequiredContext} from '../../../hooks/useRequiredContext';
import {DeviceCalendarContext} from './AppointmentServices';

export function DeviceCalendarSwitch() {
  const {t} = useTranslation();
  const {isEnabled, changeEnabled} = useRequiredContext(DeviceCalendarContext, 'DeviceCalendarContext');
  return <SwitchRow label={t('calendar.deviceSync.label')} value={isEnabled} onChange={changeEnabled} />;
}
