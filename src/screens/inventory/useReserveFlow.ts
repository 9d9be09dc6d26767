import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getUnreservedQty, type MixedLine, type Shortage} from '../../../server/src/domain/stock';
import {useToast} from '../../components/Toast';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAction} from '../../hooks/useAction';
import {useReserveOrderMutation, type ReserveOrderInput} from '../../services/api.generated';
import {getProblem} from '../../services/requestError';
import type {Command} from '../../sync/command';

/** One choice of the user: what to reserve now, and which drafts to queue for the rest. */
export interface ReserveRequest {
  /** `null` when nothing can be reserved now. */
  options: ReserveOrderInput | null;
  drafts?: Command[];
}

type Refusal =
  | {code: 'insufficient_stock'; shortages: Shortage[]}
  | {code: 'mixed_lots'; mixedLines: MixedLine[]; confirmedRequest: ReserveRequest};

/** Reserves an order, and holds a refusal until the user has decided about it. */
export function useReserveFlow(orderId: string) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const [reserveOrder] = useReserveOrderMutation();
  const [refusal, setRefusal] = useState<Refusal>();

  async function executeRequest({options, drafts = []}: ReserveRequest): Promise<void> {
    const order = options && (await reserveOrder({id: orderId, reserveOrderInput: options}).unwrap());
    for (const draft of drafts) {
      await engine.submitCommand(draft);
    }
    setRefusal(undefined);
    const isComplete = order?.lines.every(line => getUnreservedQty(line) === 0);
    showToast(
      t(drafts.length > 0 ? 'stock.reserve.requested' : isComplete ? 'stock.reserve.done' : 'stock.reserve.partlyDone'),
    );
  }

  function submitRequest(request: ReserveRequest): Promise<boolean> {
    return runAction(async () => {
      try {
        await executeRequest(request);
      } catch (error) {
        const {code, shortages, mixedLines} = getProblem(error);
        if (code === 'insufficient_stock') {
          setRefusal({code, shortages: shortages as Shortage[]});
        } else if (code === 'mixed_lots') {
          const confirmedRequest = {...request, options: {...request.options, allowMixedLots: true}};
          setRefusal({code, mixedLines: mixedLines as MixedLine[], confirmedRequest});
        } else {
          throw error;
        }
      }
    });
  }

  return {submitRequest, isRunning, refusal, dismissRefusal: () => setRefusal(undefined)};
}
