import {useTranslation} from 'react-i18next';
import {renderPrintedDocument} from '../../../../server/src/domain/documents/layout';
import {buildPurchaseOrderDocument} from '../../../../server/src/domain/documents/purchaseOrder';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {createRecordReader} from '../../../features/records/selectors';
import {selectBusiness} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {PurchaseOrder} from '../../../services/api.generated';
import type {RootState} from '../../../store';
import {PdfPreviewSheet} from '../../shared/PdfPreviewSheet';
import {usePrintImages} from '../../shared/usePrintImages';

function selectPurchaseOrderHtml(
  state: RootState,
  purchaseOrder: PurchaseOrder,
  logoUrl: string | null,
): string | undefined {
  const records = createRecordReader(state);
  const business = selectBusiness(state);
  const location = records.find('locations', purchaseOrder.locationId);
  if (!business || !location) {
    return undefined;
  }
  return renderPrintedDocument(
    buildPurchaseOrderDocument({
      ...purchaseOrder,
      branding: {name: business.name, color: business.color, logoUrl},
      currency: business.currency,
      location,
      vendor: records.find('vendors', purchaseOrder.vendorId ?? ''),
      orderedAt: purchaseOrder.sentAt ?? purchaseOrder.createdAt,
      lines: purchaseOrder.lines.flatMap(line => {
        const product = records.find('products', line.productId);
        return product ? [{...line, product}] : [];
      }),
    }),
  );
}

export function PurchaseOrderPdfSheet({purchaseOrder, onClose}: {purchaseOrder: PurchaseOrder; onClose(): void}) {
  const {t} = useTranslation();
  const images = usePrintImages(purchaseOrder.lines);
  const number = formatDocumentNumber(purchaseOrder, t);
  const html = useAppSelector(
    state => images && selectPurchaseOrderHtml(state, {...purchaseOrder, number}, images.logoUrl),
  );
  return <PdfPreviewSheet title={`${t('supply.purchaseOrder.title')} ${number}`} html={html} onClose={onClose} />;
}
