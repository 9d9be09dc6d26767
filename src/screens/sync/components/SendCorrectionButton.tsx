import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {prepareCartDraft} from '../../../features/cart/checkout';
import {removeCart} from '../../../features/cart/storage';
import {buildCorrection, type DocumentEntry} from '../../../features/sync/cartCorrections';
import {describeRefusal} from '../../../features/sync/describeRefusal';
import {useRunAction} from '../../../hooks/useAction';
import {useAppStore} from '../../../hooks/useStore';

/** Replaces the checkout buttons of a cart that corrects a rejected quote or order. */
export function SendCorrectionButton({entry}: {entry: DocumentEntry}) {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const route = useRoute();
  const {engine} = useWorkspace();
  const runAction = useRunAction();

  async function sendCorrection(): Promise<void> {
    const draft = await store.dispatch(prepareCartDraft());
    await engine.retryEntry(entry, buildCorrection(store.getState(), entry, draft));
    await store.dispatch(removeCart(entry.id));
    navigation.dispatch(route.name === 'Cart' ? StackActions.popTo('Sync') : StackActions.push('Sync'));
  }

  return (
    <View className="mt-3 gap-2">
      <Notice tone="danger" icon="alert-circle-outline" message={describeRefusal(entry.problem, t)} />
      <Button isLarge label={t('sync.edit.save')} onPress={() => runAction(sendCorrection)} />
    </View>
  );
}
