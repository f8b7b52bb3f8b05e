import { getModelName, MACHINE_STATUS_LABELS } from '@mendward/domain';
import { MACHINE_STATUS_TONES } from '../../theme/tones';
import { joinDetails } from '../../utils/format';
import { PENDING_PILL } from '../tickets/ticketPills';

export const describeMachine = (machine) =>
  joinDetails(machine.kind, machine.location, machine.serial && `SN ${machine.serial}`);

export const MACHINE_PRESENTER = {
  getSearchFields: ({ name, serial, kind, assetTag, location }) => [name, serial, kind, assetTag, location],
  getCardProps: (machine) => ({
    title: machine.name,
    detail: describeMachine(machine),
    pills: [
      { label: MACHINE_STATUS_LABELS[machine.status], tone: MACHINE_STATUS_TONES[machine.status] },
      machine.isProvisional && { label: 'Details needed', tone: 'warning' },
      machine.isPending && PENDING_PILL,
    ],
  }),
};

export const MODEL_PRESENTER = {
  getSearchFields: (model) => [getModelName(model), model.kind],
  getCardProps: (model) => ({
    title: getModelName(model),
    detail: model.kind,
    pills: [model.guideId && { label: 'Has a guide', tone: 'good' }],
  }),
};
