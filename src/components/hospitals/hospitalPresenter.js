import { PENDING_PILL } from '../tickets/ticketPills';

export const getHospitalWarningPills = (hospital) => [
  hospital.lat === null && { label: 'No position', tone: 'warning' },
  hospital.isPending && PENDING_PILL,
];

export const HOSPITAL_PRESENTER = {
  getSearchFields: ({ name, address, regionName }) => [name, address, regionName],
  getCardProps: (hospital) => ({
    title: hospital.name,
    detail: hospital.address,
    pills: [hospital.regionName && { label: hospital.regionName }, ...getHospitalWarningPills(hospital)],
  }),
};
