import {useTranslation} from 'react-i18next';
import type {MixedLine} from '../../../../server/src/domain/stock';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/Sheet';
import {useStockFormatters} from '../useStockFormatters';
import {ProductRow} from './ProductRow';

interface MixedLotsSheetProps {
  mixedLines: MixedLine[];
  onConfirm(): unknown;
  onClose(): void;
}

export function MixedLotsSheet({mixedLines, onConfirm, onClose}: MixedLotsSheetProps) {
  const {t} = useTranslation();
  const {formatLotQtys} = useStockFormatters();
  return (
    <ConfirmSheet
      title={t('stock.mixedLots.title')}
      message={t('stock.mixedLots.message')}
      confirmLabel={t('stock.mixedLots.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}>
      <Card>
        {mixedLines.map(({lineId, productId, lots}, index) => (
          <ProductRow
            key={lineId}
            isFirst={index === 0}
            productId={productId}
            getSubtitle={product => formatLotQtys(lots, product)}
          />
        ))}
      </Card>
    </ConfirmSheet>
  );
}
