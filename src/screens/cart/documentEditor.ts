import {createContext, useContext} from 'react';
import type {DocumentContent, DocumentTerms, DraftLine} from '../../../server/src/domain/documentContent';
import type {Room} from '../../../server/src/domain/measurements';
import {selectReusableRooms} from '../../features/cart/measurements';
import {selectActiveCart, selectCartTaxRate, selectPricedCart} from '../../features/cart/selectors';
import {saveCartLine, updateCart} from '../../features/cart/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

/** A `taxRate` of `null` selects the editor's `defaultTaxRate`. */
export type EditedTerms = Omit<DocumentTerms, 'taxRate'> & {taxRate: number | null};

/** The document that the line editor and the details sheet read and change. */
export interface DocumentEditor {
  kind: 'cart' | 'changeOrder';
  content: DocumentContent;
  customerId: string | null | undefined;
  /** `null` while `defaultTaxRate` applies. */
  taxRate: number | null;
  defaultTaxRate: number;
  reusableRooms: Room[];
  /** The quantity of a line that is already reserved or delivered, and so needs no stock. */
  getCoveredQty(lineId: string): number;
  saveLine(line: DraftLine): Promise<void>;
  saveTerms(terms: EditedTerms): Promise<void>;
}

export const DocumentEditorContext = createContext<DocumentEditor | undefined>(undefined);

function useCartEditor(): DocumentEditor {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectActiveCart);
  return {
    kind: 'cart',
    content: useAppSelector(selectPricedCart),
    customerId: cart?.customerId,
    taxRate: cart?.taxRate ?? null,
    defaultTaxRate: useAppSelector(state => selectCartTaxRate(state, cart && {...cart, taxRate: null})),
    reusableRooms: useAppSelector(selectReusableRooms),
    getCoveredQty: () => 0,
    saveLine: line => dispatch(saveCartLine(line)),
    saveTerms: terms => dispatch(updateCart(() => terms)),
  };
}

/** The editor that `DocumentEditorContext` provides, or else the active cart's. */
export function useDocumentEditor(): DocumentEditor {
  const cartEditor = useCartEditor();
  return useContext(DocumentEditorContext) ?? cartEditor;
}
