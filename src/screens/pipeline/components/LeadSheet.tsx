import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {useRecord} from '../../../features/records/hooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Lead} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {AppointmentFormSheet} from '../../calendar/components/AppointmentFormSheet';
import {LeadFormSheet} from './LeadFormSheet';

interface LeadSheetProps {
  lead: Lead;
  onOpenMoveMenu(lead: Lead): void;
  onClose(): void;
}

export function LeadSheet({lead, onOpenMoveMenu, onClose}: LeadSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney, formatDate} = useFormatters();
  const {customerId} = lead;
  const customer = useRecord('customers', customerId);
  const salesperson = useRecord('users', lead.salespersonId);
  const quote = useRecord('quotes', lead.quoteId);
  const order = useRecord('orders', lead.orderId);
  const leadForm = useDisclosure();
  const appointmentForm = useDisclosure();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function renderLink(icon: IconName, title: string, subtitle: string | null | undefined, navigate: () => void) {
    return (
      <ListRow
        hasChevron
        title={title}
        subtitle={subtitle}
        leading={<IconBox name={icon} size={36} />}
        onPress={() => closeAndRun(navigate)}
      />
    );
  }

  return (
    <Sheet
      title={customer?.name ?? t('pipeline.customerLoading')}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={leadForm.open}
            className="flex-1"
          />
          <Button
            isLarge
            icon="swap-horizontal"
            label={t('pipeline.moveTo')}
            onPress={() => closeAndRun(() => onOpenMoveMenu(lead))}
            className="flex-1"
          />
        </>
      }>
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-2">
          {lead.value > 0 ? (
            <Text variant="display">{formatMoney(lead.value)}</Text>
          ) : (
            <Text variant="heading" color="secondary">
              {t('pipeline.detail.noValue')}
            </Text>
          )}
          <Badge tone={lead.stage === 'lost' ? 'danger' : 'primary'} label={t(`pipeline.stages.${lead.stage}`)} />
        </View>
        <Text color="secondary">
          {joinDetails(lead.source, salesperson?.name, t('pipeline.detail.added', {day: formatDate(lead.createdAt)}))}
        </Text>
      </View>
      {lead.lostReason && <Notice message={t('pipeline.detail.lostReason', {reason: lead.lostReason})} />}
      {lead.notes !== '' && <Text>{lead.notes}</Text>}
      <Card>
        <ListRow
          isFirst
          hasChevron
          title={t('calendar.book')}
          leading={<IconBox name="calendar-plus" size={36} />}
          onPress={appointmentForm.open}
        />
        {renderLink('account-outline', t('pipeline.detail.customer'), customer?.phone, () =>
          navigation.navigate('Customer', {customerId}),
        )}
        {quote &&
          renderLink('file-document-outline', t('pipeline.detail.quote'), quote.number, () =>
            navigation.navigate('Quote', {quoteId: quote.id}),
          )}
        {order &&
          renderLink('package-variant-closed', t('pipeline.detail.order'), order.number, () =>
            navigation.navigate('Order', {orderId: order.id}),
          )}
      </Card>
      {leadForm.isOpen && <LeadFormSheet lead={lead} onClose={leadForm.close} />}
      {appointmentForm.isOpen && <AppointmentFormSheet draft={{customerId, order}} onClose={appointmentForm.close} />}
    </Sheet>
  );
}
