import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Signature} from '../../../../server/src/domain/signature';
import {FigureRow} from '../../../components/FigureRow';
import {Text} from '../../../components/Text';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {acceptQuote} from '../../../features/quotes/commands';
import {selectBusiness} from '../../../features/session/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {Quote} from '../../../services/api.generated';
import {SignatureSheet} from '../../shared/SignatureSheet';

export function SignQuoteSheet({quote, signerName, onClose}: {quote: Quote; signerName: string; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const submitCommand = useSubmitCommand();
  const terms = useAppSelector(state => selectBusiness(state)?.terms);
  // A revision that arrives while the customer signs must not change what is signed.
  const [{revisionId, total}] = useState(quote);

  async function acceptWithSignature(signature: Signature): Promise<void> {
    if (await submitCommand(acceptQuote({quoteId: quote.id, revisionId, signature}), t('quotes.signature.saved'))) {
      onClose();
    }
  }

  return (
    <SignatureSheet
      title={t('quotes.signature.sheetTitle')}
      signerName={signerName}
      confirmLabel={t('quotes.signature.confirm')}
      onSign={acceptWithSignature}
      onClose={onClose}>
      <View className="gap-1 rounded-field bg-muted p-4">
        <FigureRow
          variant="title"
          label={t('quotes.pdfTitle', {number: formatDocumentNumber(quote, t)})}
          value={formatMoney(total)}
        />
        <Text variant="caption">{[t('quotes.signature.agreement'), terms].join(' ')}</Text>
      </View>
    </SignatureSheet>
  );
}
