import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isRequestOpen} from '../../../../server/src/domain/payments';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Order, PaymentRequest} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {useEventCaption} from '../useEventCaption';
import {usePaymentRequestActions} from '../usePaymentRequestActions';

const TONES = {pending: 'info', paid: 'success', expired: 'neutral', failed: 'danger'} as const;

export function PaymentRequestRow({order, request}: {order: Order; request: PaymentRequest}) {
  const {t} = useTranslation();
  const {formatMoney, formatShortDate} = useFormatters();
  const describeEvent = useEventCaption();
  const actions = usePaymentRequestActions(order);
  const sheet = useDisclosure();
  const withdrawPrompt = useDisclosure();
  const isOpen = isRequestOpen(request);
  const amount = formatMoney(request.amount);
  const title = t(`payments.request.row.${request.channel}`);
  const caption = joinDetails(
    describeEvent({at: request.sentAt, by: request.by}),
    isOpen && t('payments.request.expires', {date: formatShortDate(request.expiresAt)}),
  );

  async function closeOnSuccess(action: Promise<boolean>): Promise<void> {
    if (await action) {
      withdrawPrompt.close();
      sheet.close();
    }
  }

  return (
    <>
      <ListRow
        title={joinDetails(title, amount)}
        subtitle={caption}
        leading={
          <IconBox
            name={request.channel === 'email' ? 'email-outline' : 'message-text-outline'}
            tone={TONES[request.status]}
            size={36}
          />
        }
        trailing={<Badge tone={TONES[request.status]} label={t(`payments.request.status.${request.status}`)} />}
        hasChevron={isOpen}
        onPress={isOpen ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <View className="gap-1 rounded-button bg-muted p-4">
            <Text variant="title" isTabular>
              {amount}
            </Text>
            <Text color="secondary">{caption}</Text>
          </View>
          <OnlineOnly reason={t('payments.request.needsConnection')}>
            {isDisabled => (
              <>
                <Button
                  isLarge
                  icon="send-outline"
                  label={t('payments.request.resend')}
                  isDisabled={isDisabled}
                  isBusy={actions.isRunning}
                  onPress={() => closeOnSuccess(actions.resendRequest(request))}
                />
                <Button
                  isLarge
                  variant="secondary"
                  icon="share-variant-outline"
                  label={t('payments.request.share')}
                  onPress={() => actions.shareRequest(request)}
                />
                <Button
                  isLarge
                  variant="danger"
                  label={t('payments.request.withdraw')}
                  isDisabled={isDisabled}
                  onPress={withdrawPrompt.open}
                />
              </>
            )}
          </OnlineOnly>
          {withdrawPrompt.isOpen && (
            <ConfirmSheet
              isDestructive
              title={t('payments.request.withdrawTitle')}
              message={t('payments.request.withdrawMessage', {amount})}
              confirmLabel={t('payments.request.withdraw')}
              onConfirm={() => closeOnSuccess(actions.withdrawRequest(request))}
              onClose={withdrawPrompt.close}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
