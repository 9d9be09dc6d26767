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
import {replaceLine} from '../../features/cart/thunks';
import {selectWastePresets} from '../../features/session/selectors';
import {useRunAction} from '../../hooks/useAction';
import {useAppSelector} from '../../hooks/useStore';
import type {Product} from '../../services/api.generated';
import {useDocumentEditor} from './documentEditor';

export type LineForm = ReturnType<typeof useLineForm>;

const NO_ERRORS: LineErrors = {};

/**
 * The typed state of a new or saved line, and the edited document as it would be priced with it.
 * With `liveProduct`, the line follows that product's current name, price and coverage.
 */
export function useLineForm(initialLine: DraftLine, liveProduct?: Product) {
  const editor = useDocumentEditor();
  const runAction = useRunAction();
  const {content} = editor;
  const presetWastePercent = useAppSelector(state => selectWastePresets(state)[0]?.percent ?? 0);
  const [initialState] = useState(() => ({
    baseLine: initialLine,
    input: content.lines.some(({id}) => id === initialLine.id)
      ? createSavedLineInput(initialLine, presetWastePercent)
      : createNewLineInput(initialLine, presetWastePercent, calculateFloorArea(content.lines)),
  }));
  const [state, setState] = useState(initialState);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const baseLine = refreshLine(state.baseLine, liveProduct);
  const input = liveProduct ? {...state.input, ...getProductInput(liveProduct)} : state.input;
  const {line, errors} = parseLineInput(baseLine, input);
  const updatedContent = line && priceContent({...content, lines: replaceLine(content.lines, line)});

  return {
    baseLine,
    input,
    editor,
    updatedContent,
    /** `undefined` until the input is valid. */
    pricedLine: updatedContent?.lines.find(({id}) => id === initialLine.id),
    errors: wasSubmitted ? errors : NO_ERRORS,
    isDirty: state !== initialState,
    changeInput: (fields: Partial<LineInput>) =>
      setState(current => ({...current, input: {...current.input, ...fields}})),
    swapProduct: (product: Product) => setState(current => swapLineProduct(current.baseLine, current.input, product)),
    /** Resolves to whether the line was valid and stored. */
    async saveLine(): Promise<boolean> {
      if (line === undefined) {
        setWasSubmitted(true);
        return false;
      }
      return runAction(() => editor.saveLine(line));
    },
  };
}
