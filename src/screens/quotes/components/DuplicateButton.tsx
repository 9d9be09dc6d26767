import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {ListRow} from '../../../components/ListRow';
import {ConfirmSheet} from '../../../components/Sheet';
import {createQuote} from '../../../features/quotes/commands';
import {prepareDuplicate, type QuoteDuplicate} from '../../../features/quotes/duplicate';
import {createRecordReader} from '../../../features/records/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppStore} from '../../../hooks/useStore';
import type {Quote} from '../../../services/api.generated';

interface DuplicateButtonProps {
  quote: Quote;
  isPrimary: boolean;
  onDuplicated(quoteId: string): void;
}

/** Copies the quote at once, or after listing the prices that have changed. */
export function DuplicateButton({quote, isPrimary, onDuplicated}: DuplicateButtonProps) {
  const {t} = useTranslation();
  const store = useAppStore();
  const submitCommand = useSubmitCommand();
  const {formatMoney, formatUnitPrice} = useFormatters();
  const [pendingDuplicate, setPendingDuplicate] = useState<QuoteDuplicate>();

  async function saveDuplicate({document}: QuoteDuplicate): Promise<void> {
    if (await submitCommand(createQuote(document), t('quotes.duplicate.saved'))) {
      setPendingDuplicate(undefined);
      onDuplicated(document.id);
    }
  }

  function startDuplicate(): void {
    const duplicate = prepareDuplicate(quote, createRecordReader(store.getState()));
    if (duplicate.priceChanges.length > 0) {
      setPendingDuplicate(duplicate);
    } else {
      void saveDuplicate(duplicate);
    }
  }

  return (
    <>
      <Button
        isLarge
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('quotes.actions.duplicate')}
        onPress={startDuplicate}
        className="grow"
      />
      {pendingDuplicate && (
        <ConfirmSheet
          title={t('quotes.duplicate.title')}
          message={t('quotes.duplicate.message')}
          confirmLabel={t('quotes.duplicate.confirm')}
          onConfirm={() => saveDuplicate(pendingDuplicate)}
          onClose={() => setPendingDuplicate(undefined)}>
          <Card>
            {pendingDuplicate.priceChanges.map(({lineId, name, previousUnitPrice, unitPrice}, index) => (
              <ListRow
                key={lineId}
                isFirst={index === 0}
                title={name}
                subtitle={t('quotes.duplicate.priceChange', {
                  previous: formatUnitPrice(previousUnitPrice),
                  current: formatUnitPrice(unitPrice),
                })}
              />
            ))}
          </Card>
          <View className="gap-1">
            <FigureRow label={t('quotes.duplicate.previousTotal')} value={formatMoney(quote.total)} />
            <FigureRow
              variant="title"
              label={t('quotes.duplicate.total')}
              value={formatMoney(pendingDuplicate.total)}
            />
          </View>
        </ConfirmSheet>
      )}
    </>
  );
}
