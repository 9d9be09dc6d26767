import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {checkOutCart} from '../../features/cart/checkout';
import {selectActiveCart} from '../../features/cart/selectors';
import {setCartCustomer} from '../../features/cart/thunks';
import {useRunAction} from '../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

type CheckoutKind = 'quote' | 'order' | 'counterSale';

/** Asks for a customer when the cart has none, queues the document, then shows it. */
export function useCheckout() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const showToast = useToast();
  const runAction = useRunAction();
  const hasCustomer = useAppSelector(state => Boolean(selectActiveCart(state)?.customerId));
  const [waitingKind, setWaitingKind] = useState<CheckoutKind>();
  const [counterOrderId, setCounterOrderId] = useState<string>();

  async function checkOut(kind: CheckoutKind): Promise<void> {
    const id = await dispatch(checkOutCart(kind === 'quote' ? 'quote' : 'order'));
    if (kind === 'counterSale') {
      setCounterOrderId(id);
      return;
    }
    showToast(t(kind === 'quote' ? 'cart.quoteSaved' : 'cart.orderPlaced'));
    // Going back from the document must not land on the emptied cart.
    const openScreen = route.name === 'Cart' ? StackActions.replace : StackActions.push;
    navigation.dispatch(kind === 'quote' ? openScreen('Quote', {quoteId: id}) : openScreen('Order', {orderId: id}));
  }

  return {
    /** The checkout that waits for a customer to be chosen. */
    waitingKind,
    counterOrderId,
    start: (kind: CheckoutKind) => (hasCustomer ? runAction(() => checkOut(kind)) : setWaitingKind(kind)),
    continueWithCustomer: (customerId: string) =>
      runAction(async () => {
        await dispatch(setCartCustomer(customerId));
        setWaitingKind(undefined);
        if (waitingKind) {
          await checkOut(waitingKind);
        }
      }),
    cancel() {
      setWaitingKind(undefined);
      setCounterOrderId(undefined);
    },
  };
}
