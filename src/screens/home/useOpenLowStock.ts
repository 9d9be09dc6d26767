import {useNavigation} from '@react-navigation/native';
import {usePermission} from '../../features/session/hooks';
import {useOpenTab} from '../../navigation/useOpenTab';

/** Opens the Inventory tab, or a read-only list for a role that has no such tab. */
export function useOpenLowStock(): () => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const canManageStock = usePermission('stock.manage');
  return () =>
    canManageStock ? openTab('Inventory', {section: 'stock', isLowOnly: true}) : navigation.navigate('LowStock');
}
