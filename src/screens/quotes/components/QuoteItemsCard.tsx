import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {editQuoteInCart} from '../../../features/cart/thunks';
import {useAction} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch} from '../../../hooks/useStore';
import type {Quote} from '../../../services/api.generated';
import {useOpenCart} from '../../cart/useOpenCart';
import {DocumentLineRow} from '../../shared/DocumentLineRow';
import {DocumentTotals} from '../../shared/DocumentTotals';

export function QuoteItemsCard({quote, canEdit}: {quote: Quote; canEdit: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openCart = useOpenCart();
  const {runAction} = useAction();
  const {isPhone} = useLayout();

  const editQuote = () =>
    runAction(async () => {
      await dispatch(editQuoteInCart(quote));
      openCart();
    });

  return (
    <SectionCard
      title={t('quotes.items')}
      action={canEdit && <Button variant="link" label={t('quotes.actions.edit')} onPress={editQuote} />}>
      {quote.lines.map(line => (
        <View key={line.id} className="border-t border-border px-4 py-3">
          <DocumentLineRow line={line} />
        </View>
      ))}
      <View className={`gap-4 border-t border-border p-4 ${isPhone ? '' : 'flex-row-reverse'}`}>
        <View className={isPhone ? '' : 'w-72'}>
          <DocumentTotals content={quote} />
        </View>
        {quote.notes !== '' && (
          <View className={`gap-1 rounded-field bg-muted p-3 ${isPhone ? '' : 'flex-1'}`}>
            <Text variant="label">{t('quotes.notes')}</Text>
            <Text>{quote.notes}</Text>
          </View>
        )}
      </View>
    </SectionCard>
  );
}
