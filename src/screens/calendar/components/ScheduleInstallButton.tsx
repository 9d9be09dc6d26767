import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {useRecords} from '../../../features/records/hooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Order} from '../../../services/api.generated';
import {AppointmentFormSheet} from './AppointmentFormSheet';

interface ScheduleInstallButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge' | 'className'> {
  order: Order;
}

export function ScheduleInstallButton({order, variant = 'secondary', ...buttonProps}: ScheduleInstallButtonProps) {
  const {t} = useTranslation();
  const form = useDisclosure();
  const isBooked = useRecords('appointments').some(
    ({orderId, type, status}) => orderId === order.id && type === 'installation' && status !== 'cancelled',
  );
  return (
    <>
      <Button
        variant={variant}
        icon="calendar-plus"
        label={t(isBooked ? 'calendar.scheduleAnotherInstall' : 'calendar.scheduleInstall')}
        onPress={form.open}
        {...buttonProps}
      />
      {form.isOpen && <AppointmentFormSheet draft={{customerId: order.customerId, order}} onClose={form.close} />}
    </>
  );
}
