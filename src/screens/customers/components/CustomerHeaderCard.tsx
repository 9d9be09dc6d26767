import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import type {IconName} from '../../../device/deviceServices';
import {listContactLinks} from '../../../features/customers/contactLinks';
import {selectCustomerAccount} from '../../../features/customers/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {Customer} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import {CHANNEL_ICONS} from '../channelIcons';
import {CustomerFormSheet} from './CustomerFormSheet';

/** Longer names take a smaller type size, because the header shows them in full. */
const MAX_TITLE_LENGTH = 32;

/** `missingText` says why the buttons that need this field are disabled. */
function ContactLine({icon, text, missingText}: {icon: IconName; text: string | null; missingText?: string}) {
  return text || missingText ? (
    <View className="max-w-full flex-row gap-2">
      <Icon name={icon} size={18} color="secondary" />
      <Text selectable color={text ? 'foreground' : 'secondary'} className="min-w-0 shrink">
        {text ?? missingText}
      </Text>
    </View>
  ) : null;
}

function ContactButtons({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const openLink = (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('customers.contact.unavailable'), {tone: 'warning'}));
  return (
    <View className="flex-row flex-wrap gap-2">
      {listContactLinks(customer).map(({channel, url}) => (
        <Button
          key={channel}
          variant="tinted"
          icon={CHANNEL_ICONS[channel]}
          label={t(`customers.contact.${channel}`)}
          isDisabled={!url}
          onPress={() => url && openLink(url)}
          className="grow"
        />
      ))}
    </View>
  );
}

function AccountFigures({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const account = useAppSelector(state => selectCustomerAccount(state, customerId));
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-border px-4 py-3">
      {(['orderedAmount', 'paidAmount', 'balanceDue'] as const).map(figure => (
        <View key={figure} className="grow gap-0.5">
          <Text variant="label">{t(`customers.account.${figure}`)}</Text>
          <Text
            variant="heading"
            isTabular
            color={figure === 'balanceDue' && account.balanceDue > 0 ? 'warning' : 'foreground'}>
            {formatMoney(account[figure])}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CustomerHeaderCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const form = useDisclosure();
  return (
    <Card>
      <View className="gap-3 p-4">
        <View className="flex-row gap-3">
          <Avatar name={customer.name} size={52} />
          <View className="flex-1 justify-center gap-0.5">
            <Text role="heading" variant={customer.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
              {customer.name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-1.5">
              <Text variant="caption">{t('customers.since', {date: formatDate(customer.createdAt)})}</Text>
              {customer.taxExempt && <Badge tone="info" label={t('customers.fields.taxExempt')} />}
              <SyncBadge recordId={customer.id} />
            </View>
          </View>
          <IconButton icon="pencil-outline" label={t('customers.form.editTitle')} onPress={form.open} />
        </View>
        <View className="flex-row flex-wrap gap-x-5 gap-y-2">
          <ContactLine icon="phone-outline" text={customer.phone} missingText={t('customers.contact.noPhone')} />
          <ContactLine icon="email-outline" text={customer.email} missingText={t('customers.contact.noEmail')} />
          <ContactLine icon="map-marker-outline" text={customer.address} />
        </View>
        <ContactButtons customer={customer} />
        {customer.notes !== '' && (
          <View className="gap-1 rounded-field bg-muted p-3">
            <Text variant="label">{t('customers.fields.notes')}</Text>
            <Text selectable>{customer.notes}</Text>
          </View>
        )}
      </View>
      <AccountFigures customerId={customer.id} />
      {form.isOpen && <CustomerFormSheet customer={customer} onClose={form.close} />}
    </Card>
  );
}
