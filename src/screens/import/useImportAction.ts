import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ImportKind} from '../../../server/src/domain/imports';
import type {ButtonProps} from '../../components/Button';
import {usePermission} from '../../features/session/hooks';

/** Returns the button that an empty list offers to open Import, or `undefined` when the user may not import. */
export function useImportAction(kind: ImportKind): ButtonProps | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!usePermission('business.manage')) {
    return undefined;
  }
  return {
    variant: 'secondary',
    icon: 'tray-arrow-down',
    label: t(`imports.title.${kind}`),
    onPress: () => navigation.navigate('Import', {kind}),
  };
}
