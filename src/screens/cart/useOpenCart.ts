import {useNavigation} from '@react-navigation/native';
import {useLayout} from '../../hooks/useLayout';
import {useOpenTab} from '../../navigation/useOpenTab';

/** Returns a function that shows the active cart: beside the catalog on two panes, otherwise on its own screen. */
export function useOpenCart(): () => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasTwoPanes} = useLayout();
  return () => (hasTwoPanes ? openTab('Catalog') : navigation.navigate('Cart'));
}
