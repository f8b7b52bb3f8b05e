/** The three kinds of step. `value` is the step's `endResolved`. */
export const STEP_KINDS = [
  {
    value: null,
    label: 'Question',
    tone: 'primary',
    hint: 'Ask one yes/no question, about a check that is safe for hospital staff to make.',
  },
  { value: true, label: 'Solved', tone: 'good', hint: 'The guide ends with this text, and no ticket is made.' },
  {
    value: false,
    label: 'Needs a technician',
    tone: 'warning',
    hint: 'A new ticket opens, with this text and the answers filled in.',
  },
];

export const getStepKind = (step) => STEP_KINDS.find((kind) => kind.value === step.endResolved);
