import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';
import {addCommEntry} from '../../features/customers/commands';
import {useSubmitCommand} from '../../hooks/useAction';

interface CustomerMessage {
  channel: 'email' | 'sms';
  /** Also the entry in the customer's log. */
  subject: string;
  message: string;
}

/** Returns a function that opens the share sheet, logs the message unless the user cancels, and resolves to whether it was shared. */
export function useShareWithCustomer(customerId: string): (message: CustomerMessage) => Promise<boolean> {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const showToast = useToast();
  const submitCommand = useSubmitCommand();

  return async ({channel, subject, message}) => {
    if ((await shareSheet.shareText({subject, message})) === 'cancelled') {
      showToast(t('customers.log.notShared'), {tone: 'warning'});
      return false;
    }
    await submitCommand(
      addCommEntry({id: createId(), customerId, channel, summary: subject, deliveryStatus: 'shared'}),
    );
    return true;
  };
}
