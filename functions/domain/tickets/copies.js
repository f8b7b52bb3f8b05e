/** Returns the hospital fields that tickets and visits carry, so that technicians read no hospital rows. */
export const copyHospital = ({ id, region, name, address, lat, lng, contactName, contactPhone, regionName }) => ({
  hospitalId: id,
  region,
  hospital: { name, address, lat, lng, contactName, contactPhone, regionName },
});

const MACHINE_FIELDS = [
  'name',
  'kind',
  'modelId',
  'serial',
  'assetTag',
  'udi',
  'location',
  'isProvisional',
  'recentServices',
];

/** Returns the machine fields that a ticket carries. */
export const copyMachine = (machine) => Object.fromEntries(MACHINE_FIELDS.map((field) => [field, machine[field]]));

/** Returns the fields that name `member` as the technician of a ticket or visit. */
export const copyTechnician = (member) => ({
  technicianId: member.id,
  technician: { name: member.displayName, phone: member.phone },
});
