import {useTranslation} from 'react-i18next';
import {isStockLine} from '../../../../server/src/domain/documentContent';
import {renderPrintedDocument} from '../../../../server/src/domain/documents/layout';
import {
  buildInvoice,
  buildPickList,
  buildReceipt,
  type DocumentIssuer,
  type PrintedPickList,
} from '../../../../server/src/domain/documents/orderDocuments';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {selectBusiness} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Order, Payment} from '../../../services/api.generated';
import {PdfPreviewSheet} from '../../shared/PdfPreviewSheet';
import {usePrintImages} from '../../shared/usePrintImages';

/** `undefined` until the business and the location are on the device and the images are loaded. */
function useIssuer(locationId: string, images: {logoUrl: string | null} | undefined): DocumentIssuer | undefined {
  const business = useAppSelector(selectBusiness);
  const location = useRecord('locations', locationId);
  return (
    business &&
    location &&
    images && {branding: {...business, logoUrl: images.logoUrl}, currency: business.currency, location}
  );
}

/** The receipt of `payment`, or the invoice without one. */
export function OrderPdfSheet({order, payment, onClose}: {order: Order; payment?: Payment; onClose(): void}) {
  const {t} = useTranslation();
  const business = useAppSelector(selectBusiness);
  const customer = useRecord('customers', order.customerId);
  const images = usePrintImages(order.lines);
  const issuer = useIssuer(order.locationId, images);
  const number = formatDocumentNumber(order, t);
  const input = issuer &&
    business &&
    customer && {
      ...issuer,
      customer,
      order: {...order, number},
      paymentInstructions: business.paymentInstructions,
      terms: business.terms,
      thumbnailUrls: images?.thumbnailUrls,
    };
  return (
    <PdfPreviewSheet
      title={t(payment ? 'orders.documents.receipt' : 'orders.documents.invoice', {number})}
      html={input && renderPrintedDocument(payment ? buildReceipt(input, payment) : buildInvoice(input))}
      onClose={onClose}
    />
  );
}

export function PickListPdfSheet({
  pickList,
  onClose,
}: {
  pickList: PrintedPickList & {locationId: string};
  onClose(): void;
}) {
  const {t} = useTranslation();
  const issuer = useIssuer(pickList.locationId, usePrintImages([]));
  return (
    <PdfPreviewSheet
      title={t('orders.documents.pickList', {number: pickList.number})}
      html={issuer && renderPrintedDocument(buildPickList(issuer, pickList))}
      onClose={onClose}
    />
  );
}

export function OrderPickListPdfSheet({order, onClose}: {order: Order; onClose(): void}) {
  const {t} = useTranslation();
  const customer = useRecord('customers', order.customerId);
  const pickList = {
    ...order,
    number: formatDocumentNumber(order, t),
    customerName: customer?.name ?? '',
    customerPhone: customer?.phone ?? null,
    address: order.jobSiteAddress ?? customer?.address ?? null,
    lines: order.lines.filter(isStockLine),
  };
  return <PickListPdfSheet pickList={pickList} onClose={onClose} />;
}
