import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DraftLine} from '../../../../server/src/domain/documentContent';
import {Button, IconButton} from '../../../components/Button';
import {createOneOffLine, createProductLine} from '../../../features/cart/lineInput';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../utils/formatters';
import {CartDetailsSheet} from '../../cart/components/CartDetailsSheet';
import {LineEditorSheet} from '../../cart/components/LineEditorSheet';
import {DocumentEditorContext} from '../../cart/documentEditor';
import {ProductPickerSheet} from '../../shared/ProductPickerSheet';
import type {ChangeOrderDraft} from '../useChangeOrderDraft';
import {QuantityRow} from './QuantityRow';

/** The lines of a change order, with the cart's editors for a line and for the terms. */
export function ChangeOrderItems({draft}: {draft: ChangeOrderDraft}) {
  const {t} = useTranslation();
  const {formatStock, formatUnitPrice} = useFormatters();
  const [editedLine, setEditedLine] = useState<DraftLine>();
  const productPicker = useDisclosure();
  const detailsSheet = useDisclosure();

  function describeRow({line, orderLine}: ChangeOrderDraft['rows'][number]): string {
    return joinDetails(
      orderLine ? t('orders.change.ordered', {quantity: formatStock(orderLine.qty, line)}) : t('orders.change.added'),
      orderLine?.deliveredQty ? t('orders.items.delivered', {quantity: formatStock(orderLine.deliveredQty, line)}) : '',
      formatUnitPrice(line.unitPrice) + t(`catalog.perUnitShort.${line.unit}`),
    );
  }

  function removeLine(lineId: string): void {
    draft.setQuantityText(lineId, '0');
    setEditedLine(undefined);
  }

  return (
    <DocumentEditorContext.Provider value={draft.editor}>
      {draft.rows.map(row => (
        <QuantityRow
          key={row.line.id}
          line={row.line}
          caption={describeRow(row)}
          text={row.quantityText}
          error={row.error}
          onChangeText={text => draft.setQuantityText(row.line.id, text)}>
          <IconButton
            variant="tinted"
            icon="pencil-outline"
            label={t('orders.change.editLine', {name: row.line.name})}
            onPress={() => setEditedLine(row.line)}
          />
        </QuantityRow>
      ))}
      <View className="flex-row flex-wrap gap-x-5 border-y border-border py-1">
        <Button variant="link" icon="plus" label={t('orders.change.addProduct')} onPress={productPicker.open} />
        <Button
          variant="link"
          icon="tag-plus-outline"
          label={t('cart.addOneOff')}
          onPress={() => setEditedLine(createOneOffLine())}
        />
        <Button variant="link" icon="tune-variant" label={t('cart.details.open')} onPress={detailsSheet.open} />
      </View>
      {productPicker.isOpen && (
        <ProductPickerSheet
          onClose={productPicker.close}
          onSelect={product => setEditedLine(createProductLine(product))}
        />
      )}
      {editedLine && (
        <LineEditorSheet
          line={editedLine}
          onRemove={
            draft.rows.some(({line}) => line.id === editedLine.id) ? () => removeLine(editedLine.id) : undefined
          }
          onClose={() => setEditedLine(undefined)}
        />
      )}
      {detailsSheet.isOpen && <CartDetailsSheet onClose={detailsSheet.close} />}
    </DocumentEditorContext.Provider>
  );
}
