import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectCustomerLog} from '../../../features/customers/selectors';
import {useRecord} from '../../../features/records/hooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {CommEntry} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SyncBadge} from '../../shared/SyncBadge';
import {CHANNEL_ICONS} from '../channelIcons';
import {ExpandableRows} from './ExpandableRows';
import {NoteFormSheet} from './NoteFormSheet';

const DELIVERY_TONES = {queued: 'neutral', sent: 'success', shared: 'info', failed: 'danger'} as const;

function LogRow({entry}: {entry: CommEntry}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const author = useRecord('users', entry.by);
  const {channel, deliveryStatus} = entry;
  return (
    <View className="flex-row gap-3 border-t border-border px-4 py-3">
      <IconBox name={CHANNEL_ICONS[channel]} tone={channel === 'note' ? 'neutral' : 'primary'} />
      <View className="flex-1 gap-0.5">
        <Text selectable>{entry.summary}</Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="caption">
            {joinDetails(t(`customers.channels.${channel}`), author?.name, formatDayAndTime(entry.at))}
          </Text>
          {deliveryStatus && (
            <Badge tone={DELIVERY_TONES[deliveryStatus]} label={t(`customers.delivery.${deliveryStatus}`)} />
          )}
          <SyncBadge recordId={entry.id} />
        </View>
      </View>
    </View>
  );
}

export function CustomerLogCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const entries = useAppSelector(state => selectCustomerLog(state, customerId));
  const form = useDisclosure();
  return (
    <SectionCard
      title={t('customers.log.title')}
      action={<Button variant="link" label={t('customers.log.add')} onPress={form.open} />}>
      <ExpandableRows
        items={entries}
        emptyText={t('customers.log.empty')}
        renderItem={entry => <LogRow key={entry.id} entry={entry} />}
      />
      {form.isOpen && <NoteFormSheet customerId={customerId} onClose={form.close} />}
    </SectionCard>
  );
}
