import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {shallowEqual} from 'react-redux';
import {SwipeableRow} from '../../../components/SwipeableRow';
import {selectPricedCart} from '../../../features/cart/selectors';
import {useCanShowInternal} from '../../../features/session/hooks';
import {useAppSelector} from '../../../hooks/useStore';
import {CoverageNotice} from '../../inventory/components/CoverageNotice';
import {DocumentLineRow} from '../../shared/DocumentLineRow';
import type {DraftLine} from '../../../../server/src/domain/documentContent';

interface CartLineProps {
  line: DraftLine;
  onEdit(line: DraftLine): void;
  onRemove(line: DraftLine): unknown;
}

export const CartLine = memo(function CartLine({line, onEdit, onRemove}: CartLineProps) {
  const {t} = useTranslation();
  const canShowStock = useCanShowInternal('catalog.read');
  // Pricing rebuilds every line, so only a line whose figures changed renders again.
  const pricedLine = useAppSelector(
    state => selectPricedCart(state).lines.find(({id}) => id === line.id),
    shallowEqual,
  );
  if (!pricedLine) {
    return null;
  }
  return (
    <SwipeableRow action={{label: t('common.remove'), onPress: () => onRemove(line)}}>
      <Pressable
        role="button"
        onPress={() => onEdit(line)}
        className="gap-2 border-t border-border py-3 active:opacity-70">
        <DocumentLineRow line={pricedLine} />
        {canShowStock && <CoverageNotice isCompact line={pricedLine} />}
      </Pressable>
    </SwipeableRow>
  );
});
