import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LEAD_STAGES} from '../../../server/src/domain/leads';
import {MenuSheet} from '../../components/MenuSheet';
import {useToast} from '../../components/Toast';
import {moveLead} from '../../features/leads/commands';
import {useSubmitCommand} from '../../hooks/useAction';
import type {Lead, LeadStage} from '../../services/api.generated';
import {TextPromptSheet} from '../shared/TextPromptSheet';

interface LeadMoves {
  /** Moves the lead, after asking for a reason when `stage` is `lost`. */
  requestMove(lead: Lead, stage: LeadStage): void;
  openMoveMenu(lead: Lead): void;
  /** The open menu or prompt, which the screen renders. */
  moveSheet: ReactNode;
}

export function useLeadMoves(): LeadMoves {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const showToast = useToast();
  const [menuLead, setMenuLead] = useState<Lead>();
  const [lostLead, setLostLead] = useState<Lead>();

  const saveMove = useCallback(
    async (lead: Lead, stage: LeadStage, lostReason?: string) => {
      const isSaved = await submitCommand(moveLead({id: lead.id, stage, lostReason}));
      if (isSaved) {
        const undoMove = () =>
          submitCommand(moveLead({id: lead.id, stage: lead.stage, lostReason: lead.lostReason ?? undefined}));
        showToast(t('pipeline.moved', {stage: t(`pipeline.stages.${stage}`)}), {
          action: {label: t('common.undo'), onPress: undoMove},
        });
      }
      return isSaved;
    },
    [submitCommand, showToast, t],
  );

  const requestMove = useCallback(
    (lead: Lead, stage: LeadStage) => {
      if (stage === lead.stage) {
        return;
      }
      if (stage === 'lost') {
        setLostLead(lead);
      } else {
        void saveMove(lead, stage);
      }
    },
    [saveMove],
  );

  const moveSheet = (
    <>
      {menuLead && (
        <MenuSheet
          title={t('pipeline.moveTo')}
          items={LEAD_STAGES.map(stage => ({
            label: t(`pipeline.stages.${stage}`),
            isSelected: stage === menuLead.stage,
            onPress: () => requestMove(menuLead, stage),
          }))}
          onClose={() => setMenuLead(undefined)}
        />
      )}
      {lostLead && (
        <TextPromptSheet
          title={t('pipeline.lost.title')}
          label={t('pipeline.lost.label')}
          confirmLabel={t('pipeline.lost.confirm')}
          suggestions={Object.values(t('pipeline.lost.reasons', {returnObjects: true}))}
          onSubmit={reason => saveMove(lostLead, 'lost', reason)}
          onClose={() => setLostLead(undefined)}
        />
      )}
    </>
  );
  return {requestMove, openMoveMenu: setMenuLead, moveSheet};
}
