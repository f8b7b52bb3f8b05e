const createSymptom = (label, description, priority, isMachineUsable) => ({
  label,
  description,
  priority,
  isMachineUsable,
});

/** One-tap descriptions of common faults. Each is long enough to be a valid description. */
export const SYMPTOMS = [
  createSymptom('No power', 'The machine does not switch on.', 'high', false),
  createSymptom('Alarm or error', 'It shows an alarm or error that does not clear.', 'high', false),
  createSymptom('Wrong readings', 'Its readings look wrong or unstable.', 'high', false),
  createSymptom('Battery', 'The battery does not charge or runs out quickly.', 'normal', true),
  createSymptom('Broken part', 'A part of it is broken, loose or missing.', 'normal', false),
  createSymptom('Odd noise', 'It makes an unusual noise when running.', 'normal', true),
  createSymptom('Leak', 'It is leaking fluid or gas.', 'high', false),
  createSymptom('Smoke or shock', 'There was smoke, a burning smell or an electric shock.', 'critical', false),
];
