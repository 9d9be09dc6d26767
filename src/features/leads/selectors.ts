import {createSelector} from '@reduxjs/toolkit';
import {sumDecimals} from '../../../server/src/domain/decimal';
import {LEAD_STAGES} from '../../../server/src/domain/leads';
import type {Lead, LeadStage} from '../../services/api.generated';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId} from '../session/selectors';

export interface PipelineColumn {
  stage: LeadStage;
  /** The most recently moved first. */
  leads: Lead[];
  totalValue: number;
}

export const selectPipelineColumns = createSelector(
  [(state: RootState) => selectRecords(state, 'leads'), selectCurrentLocationId],
  (allLeads, locationId): PipelineColumn[] =>
    LEAD_STAGES.map(stage => {
      const leads = allLeads
        .filter(lead => lead.locationId === locationId && lead.stage === stage)
        .sort((left, right) => compareText(right.stageChangedAt, left.stageChangedAt));
      return {stage, leads, totalValue: sumDecimals(leads.map(lead => lead.value))};
    }),
);
