import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {formatCalendarDate} from '../../../features/reports/periods';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {ReportRecord} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';

const OUTCOME_TONES = {won: 'success', open: 'info', lost: 'neutral'} as const;

const ICONS: Record<ReportRecord['type'], IconName> = {
  order: 'package-variant-closed',
  changeOrder: 'file-edit-outline',
  return: 'keyboard-return',
  cancellation: 'close-circle-outline',
  counterSale: 'cash-register',
  payment: 'credit-card-outline',
  quote: 'file-document-outline',
  product: 'texture-box',
};

export function RecordRow({record, hasLocation}: {record: ReportRecord; hasLocation: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const {formatMoney} = useFormatters();
  const {type, id, date, dueDate, outcome} = record;
  const amount = outcome ? record.baseAmount : record.amount;
  const isAdjustment = type === 'changeOrder' || type === 'return' || type === 'cancellation';

  function openRecord(recordId: string): void {
    if (type === 'product') {
      navigation.navigate('Product', {productId: recordId});
    } else if (type === 'quote') {
      navigation.navigate('Quote', {quoteId: recordId});
    } else {
      navigation.navigate('Order', {orderId: recordId});
    }
  }

  return (
    <ListRow
      hasChevron={id !== null}
      title={type === 'counterSale' ? t('reports.recordTypes.counterSale') : record.name}
      subtitle={joinDetails(
        record.number,
        dueDate ? t('reports.dueOn', {date: formatCalendarDate(dueDate)}) : date && formatCalendarDate(date),
        hasLocation && record.locationName,
      )}
      leading={
        type === 'product' && id ? (
          <ProductThumbnail productId={id} size={40} />
        ) : (
          !isPhone && <IconBox name={ICONS[type]} />
        )
      }
      trailing={
        <View className={`items-end gap-1 ${id === null ? 'pr-8' : ''}`}>
          <Text variant="strong" isTabular color={amount < 0 ? 'danger' : 'foreground'}>
            {formatMoney(amount)}
          </Text>
          {outcome && <Badge tone={OUTCOME_TONES[outcome]} label={t(`reports.outcomes.${outcome}`)} />}
          {isAdjustment && <Badge tone="neutral" label={t(`reports.recordTypes.${type}`)} />}
        </View>
      }
      onPress={id === null ? undefined : () => openRecord(id)}
    />
  );
}
