import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useAction} from '../../hooks/useAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useActivateQuoteLinkMutation, useSendQuoteMutation, type Customer} from '../../services/api.generated';
import {getProblem} from '../../services/requestError';
import {useShareWithCustomer} from '../customers/useShareWithCustomer';
import type {SendValues} from './schemas';

/** Sends through the server. On a channel that is not connected, the quote counts as sent once the user has shared it. */
export function useSendQuote(quoteId: string, customer: Customer, onSent: () => void) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const shareWithCustomer = useShareWithCustomer(customer.id);
  const [postSend] = useSendQuoteMutation();
  const [postLinkActivation] = useActivateQuoteLinkMutation();

  async function shareLink({channel, message}: SendValues): Promise<boolean> {
    const {number, total, link} = await postLinkActivation({id: quoteId}).unwrap();
    const summary = t('quotes.send.shareMessage', {number, total: formatMoney(total), link});
    return shareWithCustomer({
      channel,
      subject: t('quotes.pdfTitle', {number}),
      message: `${message}\n\n${summary}`.trim(),
    });
  }

  async function sendOrShare(values: SendValues): Promise<void> {
    const {channel, message} = values;
    const contactField = channel === 'email' ? 'email' : 'phone';
    const to = values[contactField];
    const input = {channel, message, contact: to === customer[contactField] ? undefined : {[contactField]: to}};
    const {error} = await postSend({id: quoteId, sendQuoteInput: {...input, requireConnected: true}});
    if (!error) {
      showToast(t('quotes.send.sent', {to}));
      onSent();
    } else if (getProblem(error).code !== 'channel_not_connected') {
      throw error;
    } else if (await shareLink(values)) {
      await postSend({id: quoteId, sendQuoteInput: input}).unwrap();
      onSent();
    }
  }

  return {sendQuote: (values: SendValues) => runAction(() => sendOrShare(values)), isRunning};
}
