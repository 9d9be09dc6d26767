import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {DraftLine} from '../../../../server/src/domain/documentContent';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {useToast} from '../../../components/Toast';
import {createOneOffLine, createProductLine} from '../../../features/cart/lineInput';
import {selectActiveCart} from '../../../features/cart/selectors';
import {removeCartLine, saveCartLine} from '../../../features/cart/thunks';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {ProductPickerSheet} from '../../shared/ProductPickerSheet';
import {CartCustomer} from './CartCustomer';
import {CartFooter} from './CartFooter';
import {CartLine} from './CartLine';
import {LineEditorSheet} from './LineEditorSheet';

export function CartContent({onBrowse}: {onBrowse?(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useRunAction();
  const cart = useAppSelector(selectActiveCart);
  const lines = cart?.lines ?? [];
  const editedQuote = useRecord('quotes', cart?.editedQuote?.id);
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const servicePicker = useDisclosure();
  const scrollRef = useRef<ScrollView>(null);
  const shownLineCount = useRef(lines.length);

  function showAddedLine(): void {
    if (lines.length === shownLineCount.current + 1) {
      scrollRef.current?.scrollToEnd();
    }
    shownLineCount.current = lines.length;
  }

  const removeLine = useCallback(
    (line: DraftLine) =>
      runAction(async () => {
        await dispatch(removeCartLine(line.id));
        setEditedLine(undefined);
        const undo = {label: t('common.undo'), onPress: () => runAction(() => dispatch(saveCartLine(line)))};
        showToast(t('cart.line.removed', {name: line.name}), {action: undo});
      }),
    [dispatch, runAction, showToast, t],
  );

  return (
    <View className="flex-1">
      <View className="gap-3 pb-3">
        {editedQuote && (
          <Notice
            tone="info"
            icon="pencil-outline"
            message={t('cart.editingQuote', {number: formatDocumentNumber(editedQuote, t)})}
          />
        )}
        <CartCustomer />
      </View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={showAddedLine}
        className="flex-1"
        contentContainerClassName="grow">
        {lines.length === 0 && (
          <EmptyState
            icon="cart-outline"
            title={t('cart.empty.title')}
            hint={t('cart.empty.hint')}
            action={onBrowse && {label: t('cart.empty.browse'), onPress: onBrowse}}
          />
        )}
        {lines.map(line => (
          <CartLine key={line.id} line={line} onEdit={setEditedLine} onRemove={removeLine} />
        ))}
      </ScrollView>
      <CartFooter onAddService={servicePicker.open} onAddOneOff={() => setEditedLine(createOneOffLine())} />
      {servicePicker.isOpen && (
        <ProductPickerSheet
          isServicesOnly
          onSelect={service => setEditedLine(createProductLine(service))}
          onClose={servicePicker.close}
        />
      )}
      {editedLine && (
        <LineEditorSheet
          line={editedLine}
          onRemove={lines.some(({id}) => id === editedLine.id) ? () => removeLine(editedLine) : undefined}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </View>
  );
}
