import { saveGuide } from '@mendward/domain';
import { createQuestion, createResolvedEnding, createUnresolvedEnding } from '../../dev/demo/guides.mjs';

export const POWER_QUESTION = createQuestion('power', 'Is it plugged in?', 'restart', 'solved');
export const RESTART_QUESTION = createQuestion('restart', 'Does it work after a restart?', 'solved', 'fault');
export const RESOLVED_ENDING = createResolvedEnding('solved', 'Keep it plugged in. It is ready to use.');
export const UNRESOLVED_ENDING = createUnresolvedEnding('fault', 'A restart did not help.');
export const GUIDE_STEPS = [POWER_QUESTION, RESTART_QUESTION, RESOLVED_ENDING, UNRESOLVED_ENDING];

/** Gives the test company's model a guide with `GUIDE_STEPS`. */
export const addGuide = (company) =>
  company.send(company.manager, saveGuide, { modelId: company.model.id, steps: GUIDE_STEPS });
