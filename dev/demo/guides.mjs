import { saveGuide } from '@mendward/domain';

export const createQuestion = (id, text, yesNext, noNext) => ({ id, text, yesNext, noNext });
export const createResolvedEnding = (id, text) => ({ id, text, endResolved: true });
export const createUnresolvedEnding = (id, text) => ({ id, text, endResolved: false });

const INFUSION_PUMP_STEPS = [
  createQuestion('damage', 'Has the pump been dropped, or is it cracked or wet inside?', 'damaged', 'power'),
  createQuestion('power', 'Does the screen light up when you press the power key?', 'line', 'outlet'),
  createQuestion('outlet', 'Plug the pump into another wall outlet. Does it switch on now?', 'restart', 'noPower'),
  createQuestion(
    'line',
    'With no patient connected, load a new set and close the door. Is the pump free of alarms?',
    'restart',
    'alarm',
  ),
  createQuestion(
    'restart',
    'Switch the pump off and on. Does it pass its self-test, with the problem gone?',
    'solved',
    'fault',
  ),
  createResolvedEnding('solved', 'The pump is ready to use. Keep it plugged in so that the battery charges.'),
  createUnresolvedEnding('damaged', 'The pump may be damaged. Keep it out of use.'),
  createUnresolvedEnding('noPower', 'The pump does not switch on from a second outlet. Keep it out of use.'),
  createUnresolvedEnding('alarm', 'The pump still alarms with a new set. Keep it out of use.'),
  createUnresolvedEnding('fault', 'The problem remains after a restart. Keep the pump out of use.'),
];

const PATIENT_MONITOR_STEPS = [
  createQuestion('power', 'Is the screen on?', 'cables', 'cord'),
  createQuestion(
    'cord',
    'Push the power cord in at both ends, then press the power key. Does the monitor start and show every reading?',
    'solved',
    'noPower',
  ),
  createQuestion(
    'cables',
    'Unplug the cable of the missing reading, and plug it in again. Is the reading back?',
    'solved',
    'sensor',
  ),
  createQuestion('sensor', 'Try a spare sensor, cuff or lead set. Is the reading back?', 'accessory', 'restart'),
  createQuestion(
    'restart',
    'With the patient on another monitor, switch this one off and on. Does it work now?',
    'solved',
    'fault',
  ),
  createResolvedEnding('solved', 'The monitor is ready to use. Check its alarm limits first.'),
  createResolvedEnding('accessory', 'The accessory was at fault. Mark it, so that nobody uses it again.'),
  createUnresolvedEnding(
    'noPower',
    'The monitor does not start properly with its cord plugged in. Keep it out of use.',
  ),
  createUnresolvedEnding('fault', 'A reading is still missing with a spare accessory and after a restart.'),
];

const SUCTION_UNIT_STEPS = [
  createQuestion('motor', 'Does the motor run when you switch the unit on?', 'canister', 'outlet'),
  createQuestion('outlet', 'Plug the unit into another wall outlet. Does the motor run now?', 'canister', 'noPower'),
  createQuestion(
    'canister',
    'Wearing gloves, fit an empty canister and press its lid down. Is the suction normal?',
    'solved',
    'tubing',
  ),
  createQuestion('tubing', 'Fit new tubing and a new, dry filter. Is the suction normal?', 'solved', 'weak'),
  createResolvedEnding('solved', 'The unit is ready to use. Check the vacuum setting first.'),
  createUnresolvedEnding('noPower', 'The motor does not run from a second outlet. Keep the unit out of use.'),
  createUnresolvedEnding('weak', 'Suction is weak with a new canister, tubing and filter. Keep the unit out of use.'),
];

/** Adds a fictional guide to each of the first three `models`, which are in the order of `DEMO_MODELS`. */
export const addDemoGuides = async (company, models) => {
  for (const [index, steps] of [INFUSION_PUMP_STEPS, PATIENT_MONITOR_STEPS, SUCTION_UNIT_STEPS].entries()) {
    await company.send(company.admin, saveGuide, { modelId: models[index].id, steps });
  }
};
