import {useTranslation} from 'react-i18next';
import type {MixedLine} from '../../../../server/src/domain/stock';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/Sheet';
import {useStockFormatters} from '../useStockFormatters';
import {ProductRow} from './ProductRow';

export function MixedLineRows({mixedLines, isFirst}: {mixedLines: MixedLine[]; isFirst?: boolean}) {
  const {formatLotQtys} = useStockFormatters();
  return mixedLines.map(({lineId, productId, lots}, index) => (
    <ProductRow
      key={lineId}
      isFirst={isFirst && index === 0}
      productId={productId}
      getSubtitle={product => formatLotQtys(lots, product)}
    />
  ));
}

interface MixedLotsSheetProps {
  mixedLines: MixedLine[];
  onConfirm(): unknown;
  onClose(): void;
}

export function MixedLotsSheet({mixedLines, onConfirm, onClose}: MixedLotsSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('stock.mixedLots.title')}
      message={t('stock.mixedLots.message')}
      confirmLabel={t('stock.mixedLots.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}>
      <Card>
        <MixedLineRows isFirst mixedLines={mixedLines} />
      </Card>
    </ConfirmSheet>
  );
}
