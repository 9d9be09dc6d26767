import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shortage} from '../../../../server/src/domain/stock';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {useRecord} from '../../../features/records/hooks';
import {usePermission} from '../../../features/session/hooks';
import {useAction} from '../../../hooks/useAction';
import {useSendTransferMutation, type Transfer} from '../../../services/api.generated';
import {getProblem} from '../../../services/requestError';
import {joinDetails} from '../../../utils/formatters';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {useStockFormatters} from '../useStockFormatters';
import {ProductRow} from './ProductRow';

export function SendTransferButton({transfer}: {transfer: Transfer}) {
  const {t} = useTranslation();
  const {formatStock, formatLot} = useStockFormatters();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const [sendTransfer] = useSendTransferMutation();
  const [shortages, setShortages] = useState<Shortage[]>();
  const source = useRecord('locations', transfer.fromLocationId);
  const canOversell = usePermission('stock.oversell');

  async function submitTransfer(allowNegative: boolean): Promise<void> {
    try {
      await sendTransfer({id: transfer.id, sendTransferInput: {allowNegative}}).unwrap();
      showToast(t('supply.transfer.sent'));
    } catch (error) {
      const problem = getProblem(error);
      if (problem.code !== 'insufficient_stock') {
        throw error;
      }
      setShortages(problem.shortages as Shortage[]);
    }
  }

  const oversellButton = (
    <Button
      isLarge
      variant="danger"
      label={t('supply.transfer.shortage.confirm')}
      isBusy={isRunning}
      onPress={() => runAction(() => submitTransfer(true))}
      className="flex-1"
    />
  );
  return (
    <>
      <OnlineOnly reason={t('supply.sendOffline')} recordId={transfer.id}>
        {isDisabled => (
          <Button
            label={t('supply.transfer.send')}
            isDisabled={isDisabled}
            isBusy={isRunning}
            onPress={() => runAction(() => submitTransfer(false))}
          />
        )}
      </OnlineOnly>
      {shortages && (
        <Sheet
          title={t('stock.shortage.title')}
          onClose={() => setShortages(undefined)}
          footer={canOversell && oversellButton}>
          <Text color="secondary">{t('supply.transfer.shortage.message', {name: source?.name})}</Text>
          <Card>
            {shortages.map(({productId, lot, requiredQty, available}, index) => (
              <ProductRow
                key={`${productId} ${lot}`}
                isFirst={index === 0}
                productId={productId}
                getSubtitle={product =>
                  joinDetails(
                    lot && formatLot(lot),
                    t('stock.shortage.figures', {
                      required: formatStock(requiredQty, product),
                      available: formatStock(available, product),
                    }),
                  )
                }
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
