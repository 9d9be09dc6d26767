import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../../components/Text';
import {CartActions} from './CartActions';
import {CartContent} from './CartContent';

/** The permanent cart beside the catalog. */
export function CartPane() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 border-l border-border bg-card px-5"
      style={{paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 20)}}>
      <View className="min-h-[72px] flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {t('cart.title')}
        </Text>
        <CartActions />
      </View>
      <CartContent />
    </View>
  );
}
