import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {startCart} from '../../../features/cart/thunks';
import {COMMAND_DEFINITIONS} from '../../../features/records/selectors';
import {
  isDocumentEntry,
  openEntryInCart,
  selectIsCorrectable,
  type DocumentEntry,
} from '../../../features/sync/cartCorrections';
import {listEditableFields, rebuildCommand} from '../../../features/sync/corrections';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {useOpenCart} from '../../cart/useOpenCart';
import {DiscardEntrySheet} from './DiscardEntrySheet';
import {EditEntrySheet} from './EditEntrySheet';

function CartButton({entry, hasCart}: {entry: DocumentEntry; hasCart: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openCart = useOpenCart();
  const runAction = useRunAction();
  const isCorrectable = useAppSelector(state => selectIsCorrectable(state, entry));
  const editLabel = t(hasCart ? 'sync.edit.continue' : 'common.edit');

  async function fillCart(): Promise<void> {
    await dispatch(isCorrectable ? openEntryInCart(entry) : startCart(entry.payload.customerId, entry.payload));
    openCart();
  }

  return (
    <Button
      variant={hasCart ? 'tinted' : 'secondary'}
      label={isCorrectable ? editLabel : t('sync.edit.copy')}
      onPress={() => runAction(fillCart)}
      className="grow"
    />
  );
}

export function RefusalActions({entry}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const runAction = useRunAction();
  const editSheet = useDisclosure();
  const discardSheet = useDisclosure();
  // Retrying beside a cart that corrects the entry would leave that cart to be sold a second time.
  const hasCart = useAppSelector(state => entry.id in state.cart.cartsById);
  const definition = COMMAND_DEFINITIONS.get(entry.type);
  const confirmation = definition?.getConfirmation?.(entry.payload, entry.problem?.code ?? '', t);
  const hasEditableFields = definition !== undefined && !confirmation && listEditableFields(entry).length > 0;
  const retryEntry = () =>
    runAction(() => engine.retryEntry(entry, confirmation && rebuildCommand(entry, confirmation.payload)));

  return (
    <View className="flex-row flex-wrap gap-2">
      {!hasCart && (
        <Button
          variant="tinted"
          label={confirmation?.label ?? t('common.retry')}
          onPress={retryEntry}
          className="grow"
        />
      )}
      {isDocumentEntry(entry) ? (
        <CartButton entry={entry} hasCart={hasCart} />
      ) : (
        hasEditableFields && (
          <Button variant="secondary" label={t('common.edit')} onPress={editSheet.open} className="grow" />
        )
      )}
      <Button variant="secondary" label={t('sync.discard.action')} onPress={discardSheet.open} className="grow" />
      {editSheet.isOpen && <EditEntrySheet entry={entry} onClose={editSheet.close} />}
      {discardSheet.isOpen && <DiscardEntrySheet entry={entry} onClose={discardSheet.close} />}
    </View>
  );
}
