import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isOpenAppointmentStatus} from '../../../../server/src/domain/appointments';
import {IconButton} from '../../../components/Button';
import {MenuSheet} from '../../../components/MenuSheet';
import {ConfirmSheet} from '../../../components/Sheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Appointment} from '../../../services/api.generated';
import {AppointmentFormSheet} from '../../calendar/components/AppointmentFormSheet';
import {useChangeJobStatus} from '../useChangeJobStatus';

/** The actions of a user who manages the schedule. */
export function OfficeMenu({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const changeStatus = useChangeJobStatus(job.id);
  const menu = useDisclosure();
  const form = useDisclosure();
  const cancellation = useDisclosure();
  const {customerId, orderId} = job;
  const isOpen = isOpenAppointmentStatus(job.status);

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet
          title={job.customerName}
          onClose={menu.close}
          items={[
            isOpen && {icon: 'calendar-edit', label: t('jobs.actions.edit'), onPress: form.open},
            {
              icon: 'account-outline',
              label: t('jobs.actions.customer'),
              onPress: () => navigation.navigate('Customer', {customerId}),
            },
            orderId !== null && {
              icon: 'package-variant-closed',
              label: t('jobs.actions.order'),
              onPress: () => navigation.navigate('Order', {orderId}),
            },
            isOpen && {
              icon: 'calendar-remove-outline',
              label: t('jobs.actions.cancel'),
              isDestructive: true,
              onPress: cancellation.open,
            },
          ]}
        />
      )}
      {form.isOpen && <AppointmentFormSheet appointment={job} onClose={form.close} />}
      {cancellation.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('jobs.cancellation.title')}
          message={t('jobs.cancellation.message')}
          confirmLabel={t('jobs.actions.cancel')}
          cancelLabel={t('jobs.cancellation.keep')}
          onConfirm={async () => (await changeStatus('cancelled')) && cancellation.close()}
          onClose={cancellation.close}
        />
      )}
    </>
  );
}
