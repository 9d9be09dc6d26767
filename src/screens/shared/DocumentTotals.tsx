import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DocumentContent} from '../../../server/src/domain/documentContent';
import {formatNumber, formatTaxRate} from '../../../server/src/domain/formatting';
import {FigureRow} from '../../components/FigureRow';
import {useFormatters} from '../../hooks/useFormatters';

interface DocumentTotalsProps {
  content: Omit<DocumentContent, 'lines'>;
  totalVariant?: 'display' | 'title' | 'heading';
}

export function DocumentTotals({content, totalVariant = 'title'}: DocumentTotalsProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const discountLabel = content.discountPercent
    ? t('documents.discountPercent', {percent: formatNumber(content.discountPercent)})
    : t('documents.discount');
  return (
    <View className="gap-1">
      <FigureRow label={t('documents.subtotal')} value={formatMoney(content.subtotal)} />
      {content.discount > 0 && <FigureRow label={discountLabel} value={formatMoney(-content.discount)} />}
      <FigureRow label={t('documents.tax', {rate: formatTaxRate(content.taxRate)})} value={formatMoney(content.tax)} />
      <FigureRow label={t('documents.total')} value={formatMoney(content.total)} variant={totalVariant} />
    </View>
  );
}
