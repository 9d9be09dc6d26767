import {useTranslation} from 'react-i18next';
import {renderPrintedDocument} from '../../../../server/src/domain/documents/layout';
import {buildQuoteDocument} from '../../../../server/src/domain/documents/quoteDocument';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {selectBusiness} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {QuoteAtRevision} from '../../../services/api.generated';
import {PdfPreviewSheet} from '../../shared/PdfPreviewSheet';
import {usePrintImages} from '../../shared/usePrintImages';

export function QuotePdfSheet({quote, onClose}: {quote: QuoteAtRevision; onClose(): void}) {
  const {t} = useTranslation();
  const business = useAppSelector(selectBusiness);
  const location = useRecord('locations', quote.locationId);
  const customer = useRecord('customers', quote.customerId);
  const salesperson = useRecord('users', quote.salespersonId);
  const images = usePrintImages(quote.lines);
  const document =
    business &&
    location &&
    customer &&
    images &&
    buildQuoteDocument({
      quote,
      business: {...business, logoUrl: images.logoUrl},
      location,
      customer,
      salespersonName: salesperson?.name,
      thumbnailUrls: images.thumbnailUrls,
    });
  return (
    <PdfPreviewSheet
      title={t('quotes.pdfTitle', {number: formatDocumentNumber(quote, t)})}
      html={document && renderPrintedDocument(document)}
      onClose={onClose}
    />
  );
}
