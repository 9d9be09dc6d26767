import {useTranslation} from 'react-i18next';
import {priceContent} from '../../../../server/src/domain/documentContent';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {selectCartTaxRate, selectParkedCarts} from '../../../features/cart/selectors';
import type {Cart} from '../../../features/cart/slice';
import {activateCart} from '../../../features/cart/storage';
import {useRecord} from '../../../features/records/hooks';
import {useRunAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';

function ParkedCartRow({cart, isFirst, onPress}: {cart: Cart; isFirst: boolean; onPress(): void}) {
  const {t} = useTranslation();
  const {formatDayAndTime, formatMoney} = useFormatters();
  const customer = useRecord('customers', cart.customerId);
  const taxRate = useAppSelector(state => selectCartTaxRate(state, cart));
  return (
    <ListRow
      isFirst={isFirst}
      title={customer?.name ?? t('cart.parked.noCustomer')}
      subtitle={joinDetails(t('cart.itemCount', {count: cart.lines.length}), formatDayAndTime(cart.updatedAt))}
      leading={<ProductThumbnail productId={cart.lines[0]?.productId ?? null} />}
      trailing={<Text variant="strong">{formatMoney(priceContent({...cart, taxRate}).total)}</Text>}
      onPress={onPress}
    />
  );
}

export function ParkedCartsSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const carts = useAppSelector(selectParkedCarts);
  return (
    <Sheet title={t('cart.parked.title')} onClose={onClose}>
      <Text color="secondary">{t('cart.parked.hint')}</Text>
      <Card>
        {carts.map((cart, index) => (
          <ParkedCartRow
            key={cart.id}
            cart={cart}
            isFirst={index === 0}
            onPress={() => runAction(() => dispatch(activateCart(cart.id)).then(onClose))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
