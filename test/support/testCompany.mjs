import { saveContract } from '@mendward/domain';
import { createCompanyDriver } from '../../dev/demo/companyDriver.mjs';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';

/** 09:00 on 1 March 2027 in Los Angeles. */
export const START_TIME = Date.UTC(2027, 2, 1, 17);

const CONTRACT_TERMS = { type: 'AMC', startDate: '2027-04-01', endDate: '2028-03-31', visitsPerYear: 4 };

/**
 * Creates a small company: two hospitals in different regions, a machine and a nurse at each, two technicians in
 * the first hospital's region, one in the other, a manager and an admin. By default it lives in memory.
 */
export const createTestCompany = async (
  services = createMemoryServices(START_TIME),
  { timeZone = 'America/Los_Angeles' } = {},
) => {
  const driver = await createCompanyDriver(services, {
    name: 'Harbor Service',
    timeZone,
    admin: { displayName: 'Ada Admin' },
  });
  const { addHospital, addModel, addMachine, addMember } = driver;

  const hospital = await addHospital({
    name: 'North General',
    address: '1 North Road, San Francisco',
    lat: 37.77409,
    lng: -122.45375,
    regionName: 'North',
    contactPhone: '415 555 0100',
  });
  const otherHospital = await addHospital({ name: 'South Clinic', regionName: 'South' });
  const model = await addModel({ manufacturer: 'Corvane', modelName: 'Flowline 300', kind: 'Infusion pump' });

  const machine = await addMachine({ hospitalId: hospital.id, modelId: model.id, serial: 'N-100', location: 'ICU' });

  return {
    ...driver,
    getMachine: () => services.database.getRow('machines', machine.id),
    getNotificationTitles: async (member) =>
      (await driver.findRows('notifications', ['userId', '==', member.id])).map(({ title }) => title).sort(),
    addContract: (fields) =>
      driver.addRow('contracts', saveContract, {
        ...CONTRACT_TERMS,
        hospitalId: hospital.id,
        machineIds: [machine.id],
        ...fields,
      }),
    getContractVisits: ({ id }) => driver.findRows('visits', ['contractId', '==', id], ['isArchived', '==', false]),
    runJob: (name) => SCHEDULED_JOBS[name].run(services),
    advanceClock: (durationMs) => {
      services.clock.time += durationMs;
    },
    hospital,
    otherHospital,
    model,
    machine,
    otherMachine: await addMachine({ hospitalId: otherHospital.id, modelId: model.id, serial: 'S-200' }),
    manager: await addMember({ displayName: 'Max Manager', role: 'manager' }),
    nurse: await addMember({ displayName: 'Nia Nurse', role: 'staff', hospitalId: hospital.id }),
    otherNurse: await addMember({ displayName: 'Sol South', role: 'staff', hospitalId: otherHospital.id }),
    technician: await addMember({
      displayName: 'Tom Tech',
      role: 'technician',
      regionNames: ['North'],
      phone: '415 555 0111',
    }),
    secondTechnician: await addMember({ displayName: 'Uma Tech', role: 'technician', regionNames: ['North'] }),
    southTechnician: await addMember({ displayName: 'Vic Tech', role: 'technician', regionNames: ['South'] }),
  };
};

/** Creates an in-memory test company with one ticket, which its first technician has advanced to `status`. */
export const createCompanyWithTicket = async ({ status = 'open', ...ticketFields } = {}) => {
  const company = await createTestCompany();
  const openTicket = await company.reportFault(company.nurse, company.machine, ticketFields);
  return { ...company, ticket: await company.advanceTo(company.technician, openTicket, status) };
};
