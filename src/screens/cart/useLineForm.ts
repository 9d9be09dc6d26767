import {useState} from 'react';
import {priceContent, refreshLine, type DraftLine} from '../../../server/src/domain/documentContent';
import {
  createNewLineInput,
  createSavedLineInput,
  getProductInput,
  parseLineInput,
  swapLineProduct,
  type LineErrors,
  type LineInput,
} from '../../features/cart/lineInput';
import {calculateFloorArea} from '../../features/cart/measurements';
import {selectPricedCart} from '../../features/cart/selectors';
import {replaceLine, saveCartLine} from '../../features/cart/thunks';
import {selectBusiness} from '../../features/session/selectors';
import {useAction} from '../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Product} from '../../services/api.generated';

export type LineForm = ReturnType<typeof useLineForm>;

const NO_ERRORS: LineErrors = {};

/**
 * The typed state of a new or saved cart line, and the cart as it would be priced with it.
 * With `liveProduct`, the line follows that product's current name, price and coverage.
 */
export function useLineForm(initialLine: DraftLine, liveProduct?: Product) {
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const cart = useAppSelector(selectPricedCart);
  const presetWastePercent = useAppSelector(state => selectBusiness(state)?.wastePresets[0]?.percent ?? 0);
  const [initialState] = useState(() => ({
    baseLine: initialLine,
    input: cart.lines.some(({id}) => id === initialLine.id)
      ? createSavedLineInput(initialLine, presetWastePercent)
      : createNewLineInput(initialLine, presetWastePercent, calculateFloorArea(cart.lines)),
  }));
  const [state, setState] = useState(initialState);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const baseLine = refreshLine(state.baseLine, liveProduct);
  const input = liveProduct ? {...state.input, ...getProductInput(liveProduct)} : state.input;
  const {line, errors} = parseLineInput(baseLine, input);
  const updatedCart = line && priceContent({...cart, lines: replaceLine(cart.lines, line)});

  return {
    baseLine,
    input,
    cart,
    updatedCart,
    /** `undefined` until the input is valid. */
    pricedLine: updatedCart?.lines.find(({id}) => id === initialLine.id),
    errors: wasSubmitted ? errors : NO_ERRORS,
    isDirty: state !== initialState,
    changeInput: (fields: Partial<LineInput>) =>
      setState(current => ({...current, input: {...current.input, ...fields}})),
    swapProduct: (product: Product) => setState(current => swapLineProduct(current.baseLine, current.input, product)),
    /** Resolves to whether the line was valid and stored. */
    async saveLine(): Promise<boolean> {
      setWasSubmitted(true);
      return line !== undefined && runAction(() => dispatch(saveCartLine(line)));
    },
  };
}
