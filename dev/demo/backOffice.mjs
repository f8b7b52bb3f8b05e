import { getZonedDate, saveContract, shiftDate, updateOrganization } from '@mendward/domain';
import { createCompanyDriver } from './companyDriver.mjs';
import { DEMO_HOSPITALS, DEMO_MODELS, DEMO_WARDS } from './directory.mjs';
import { addDemoGuides } from './guides.mjs';
import { DEMO_PEOPLE } from './people.mjs';

const MACHINE_COUNTS = [90, 60, 40, 20];
const SETTINGS = {
  name: 'Bayline Biomedical',
  timeZone: 'America/Los_Angeles',
  onCallPhone: '+1 415 555 0199',
  trafficFactor: 1,
};

// One for each of the first three hospitals. Days count from the company's first.
const CONTRACTS = [
  { type: 'CMC', visitsPerYear: 4, startDay: -32, dayCount: 365 },
  { type: 'AMC', visitsPerYear: 6, startDay: 27, dayCount: 365 },
  { type: 'AMC', visitsPerYear: 4, startDay: -240, dayCount: 365 },
];

export const DEMO_ADMIN = DEMO_PEOPLE.find((person) => person.role === 'admin');

const addMachines = async (company, hospitals, models, random, firstDate) => {
  const machines = [];
  for (const [hospitalIndex, hospital] of hospitals.entries()) {
    for (let index = 0; index < MACHINE_COUNTS[hospitalIndex]; index += 1) {
      const { serialPrefix, gtin, faults } = DEMO_MODELS[index % models.length];
      const installedAt = shiftDate(firstDate, -random.getInteger(100, 2000));
      const serial = `${serialPrefix}${random.getInteger(100_000, 999_999)}`;
      const machine = await company.addMachine({
        hospitalId: hospital.id,
        modelId: models[index % models.length].id,
        serial,
        udi: `(01)${gtin}(21)${serial}`,
        assetTag: `BB-${1001 + machines.length}`,
        location: DEMO_WARDS[index % DEMO_WARDS.length],
        installedAt,
        warrantyEnd: shiftDate(installedAt, 730),
      });
      machines.push({ ...machine, faults });
    }
  }
  return machines;
};

/** Founds the demo company with its hospitals, equipment, team and contracts. */
export const createDemoBackOffice = async (services, random) => {
  const company = await createCompanyDriver(services, { ...SETTINGS, admin: DEMO_ADMIN });
  await company.send(company.admin, updateOrganization, SETTINGS);
  const firstDate = getZonedDate(services.clock.now(), SETTINGS.timeZone);

  const hospitals = await Promise.all(DEMO_HOSPITALS.map(company.addHospital));
  const models = await Promise.all(DEMO_MODELS.map(company.addModel));
  await addDemoGuides(company, models);
  const machines = await addMachines(company, hospitals, models, random, firstDate);

  const members = [];
  for (const person of DEMO_PEOPLE.filter((other) => other !== DEMO_ADMIN)) {
    members.push(
      await company.addMember({
        ...person,
        hospitalId: hospitals.find(({ name }) => name === person.hospitalName)?.id,
      }),
    );
  }
  for (const [index, { startDay, dayCount, ...terms }] of CONTRACTS.entries()) {
    const hospitalId = hospitals[index].id;
    const machineIds = machines.filter((machine) => machine.hospitalId === hospitalId).map(({ id }) => id);
    const dates = { startDate: shiftDate(firstDate, startDay), endDate: shiftDate(firstDate, startDay + dayCount - 1) };
    await company.addRow('contracts', saveContract, { ...terms, ...dates, hospitalId, machineIds });
  }

  return {
    ...company,
    machines,
    timeZone: SETTINGS.timeZone,
    manager: members.find(({ role }) => role === 'manager'),
    technicians: members.filter(({ role }) => role === 'technician'),
    findNurse: ({ hospitalId }) => members.find((member) => member.hospitalId === hospitalId),
  };
};
