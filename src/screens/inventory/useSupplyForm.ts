import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {getEndOfDay, getLocalDate} from '../../../server/src/domain/time';
import {selectRecord} from '../../features/records/selectors';
import {selectTimeZone} from '../../features/session/selectors';
import type {SupplyDocument} from '../../features/supply/selectors';
import type {NewSupplyDocument} from '../../features/supply/supplyCommands';
import {useSubmitCommand} from '../../hooks/useAction';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import type {Product} from '../../services/api.generated';
import type {Command} from '../../sync/command';
import type {SupplyTermsValues} from './supplyForms';

export interface SupplyFormProps<Document> {
  /** The document to edit. */
  document?: Document;
  onCreated?(id: string): void;
  onClose(): void;
}

/** Pairs each line with its product, once. Use it only after the first sync of the products. */
export function useLinesWithProducts<Line extends {productId: string}>(
  lines: readonly Line[],
): (Line & {product: Product})[] {
  const store = useAppStore();
  const [linesWithProducts] = useState(() =>
    lines.flatMap(line => {
      const product = selectRecord(store.getState(), 'products', line.productId);
      return product ? [{...line, product}] : [];
    }),
  );
  return linesWithProducts;
}

/** The state and the saving that the transfer form and the purchase order form share. */
export function useSupplyForm<Document extends SupplyDocument>({
  document,
  onCreated,
  onClose,
}: SupplyFormProps<Document>) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const timeZone = useAppSelector(selectTimeZone);
  // The base of the update: what the user saw when the form opened.
  const [original] = useState(document);

  return {
    original,
    isDraft: !original || original.status === 'draft',
    defaultTerms: {
      expectedDate: original?.expectedAt ? getLocalDate(original.expectedAt, timeZone) : '',
      notes: original?.notes ?? '',
    },

    /** Goods are on time through the end of `expectedDate`. */
    parseTerms({expectedDate, notes}: SupplyTermsValues) {
      return {notes, expectedAt: expectedDate === '' ? null : getEndOfDay(expectedDate, timeZone)};
    },

    /** `command` is `undefined` when no field changed. */
    async submitUpdate(command: Command | undefined): Promise<void> {
      if (!command || (await submitCommand(command, t('supply.form.saved')))) {
        onClose();
      }
    },

    async submitDraft(buildCommand: (ids: Pick<NewSupplyDocument, 'id' | 'orderId'>) => Command): Promise<void> {
      const id = createId();
      if (await submitCommand(buildCommand({id, orderId: null}), t('supply.form.saved'))) {
        onClose();
        onCreated?.(id);
      }
    },
  };
}
