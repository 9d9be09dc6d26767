import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon, IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectCartAddress} from '../../../features/cart/measurements';
import {selectActiveCart} from '../../../features/cart/selectors';
import {setCartCustomer} from '../../../features/cart/thunks';
import {useRecord} from '../../../features/records/hooks';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {joinDetails} from '../../../utils/formatters';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';

export const CartCustomer = memo(function CartCustomer() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const customer = useRecord('customers', useAppSelector(selectActiveCart)?.customerId);
  const address = useAppSelector(selectCartAddress);
  const picker = useDisclosure();
  const details = customer
    ? joinDetails(address || customer.phone, customer.taxExempt && t('cart.customer.taxExempt'))
    : t('cart.customer.hint');
  return (
    <>
      <Pressable
        role="button"
        onPress={picker.open}
        className="min-h-[60px] flex-row items-center gap-3 rounded-button bg-muted px-3 py-2 active:opacity-70">
        {customer ? <Avatar name={customer.name} /> : <IconBox name="account-plus-outline" size={36} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {customer?.name ?? t('cart.customer.add')}
          </Text>
          {details ? (
            <Text variant="caption" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" />
      </Pressable>
      {picker.isOpen && (
        <CustomerPickerSheet
          onClose={picker.close}
          onSelect={customerId => runAction(() => dispatch(setCartCustomer(customerId)).then(picker.close))}
        />
      )}
    </>
  );
});
