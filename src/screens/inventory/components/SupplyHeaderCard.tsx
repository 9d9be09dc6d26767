import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOpenSupply} from '../../../../server/src/domain/supply';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MenuSheet, type MenuItem} from '../../../components/MenuSheet';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {isTransfer, type SupplyDocument} from '../../../features/supply/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {getFirstName, joinDetails} from '../../../utils/formatters';
import {SupplyBadges} from './SupplyBadges';

function DateTile({label, time, userId}: {label: string; time: string | null; userId?: string | null}) {
  const {isPhone} = useLayout();
  const {formatDay, formatTime} = useFormatters();
  const user = useRecord('users', userId);
  return (
    <View className={`grow gap-0.5 rounded-field bg-muted p-3 ${isPhone ? 'basis-2/5' : 'basis-1/5'}`}>
      <Text variant="label">{label}</Text>
      <Text variant="strong" color={time === null ? 'secondary' : 'foreground'}>
        {time === null ? '–' : formatDay(time)}
      </Text>
      {time !== null && user && <Text variant="caption">{joinDetails(formatTime(time), getFirstName(user.name))}</Text>}
    </View>
  );
}

function findLastReceipt(document: SupplyDocument): {at: string | null; by: string | null} | undefined {
  return isTransfer(document)
    ? {at: document.receivedAt, by: document.receivedBy}
    : document.receipts[document.receipts.length - 1];
}

interface SupplyHeaderCardProps {
  document: SupplyDocument;
  title: string;
  /** The next step. */
  action: ReactNode;
  menuItems: (MenuItem | false)[];
  /** Notices. */
  children?: ReactNode;
}

export function SupplyHeaderCard({document, title, action, menuItems, children}: SupplyHeaderCardProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const menu = useDisclosure();
  const number = formatDocumentNumber(document, t);
  const lastReceipt = findLastReceipt(document);
  const {orderNumber, isOrderCancelled} = document;

  return (
    <Card className={`gap-4 ${isPhone ? 'p-4' : 'p-5'}`}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{number}</Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <SupplyBadges document={document} />
          </View>
        </View>
        {!isPhone && action}
        {menuItems.some(Boolean) && (
          <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={menu.open} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <DateTile label={t('supply.steps.drafted')} time={document.createdAt} userId={document.createdBy} />
        <DateTile label={t('supply.steps.sent')} time={document.sentAt} userId={document.sentBy} />
        <DateTile label={t('supply.steps.expected')} time={document.expectedAt} />
        <DateTile label={t('supply.steps.received')} time={lastReceipt?.at ?? null} userId={lastReceipt?.by} />
      </View>
      {orderNumber !== null && isOpenSupply(document) && (
        <Notice
          tone={isOrderCancelled ? 'warning' : 'primary'}
          icon={isOrderCancelled ? 'alert-outline' : 'package-variant-closed'}
          message={t(isOrderCancelled ? 'supply.notices.orderCancelled' : 'supply.notices.forOrder', {
            number: orderNumber,
          })}
        />
      )}
      {children}
      {document.notes ? <Text color="secondary">{document.notes}</Text> : null}
      {isPhone && action}
      {menu.isOpen && <MenuSheet title={number} items={menuItems} onClose={menu.close} />}
    </Card>
  );
}
