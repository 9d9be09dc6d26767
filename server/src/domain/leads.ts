export const LEAD_STEPS = ['consultation', 'measured', 'quoted', 'won', 'installed', 'completed'] as const;
export const LEAD_STAGES = [...LEAD_STEPS, 'lost'] as const;
export type LeadStep = (typeof LEAD_STEPS)[number];
export type LeadStage = (typeof LEAD_STAGES)[number];

/** An automatic move goes only forward, and never out of `lost`. */
export function canAdvanceLead(current: LeadStage, next: LeadStep): boolean {
  return current !== 'lost' && LEAD_STEPS.indexOf(next) > LEAD_STEPS.indexOf(current);
}

export function isOpenLeadStage(stage: LeadStage): boolean {
  return stage !== 'completed' && stage !== 'lost';
}
