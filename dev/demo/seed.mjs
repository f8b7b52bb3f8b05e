import { copyRows } from '../functions/emulatorServices.mjs';
import { createMemoryServices } from '../standIns/memoryServices.mjs';
import { createCompanyDriver } from './companyDriver.mjs';
import { DEMO_HOSPITALS, DEMO_MODELS, DEMO_WARDS } from './directory.mjs';
import { DEMO_PEOPLE } from './people.mjs';

const ADMIN = DEMO_PEOPLE.find((person) => person.role === 'admin');

export const hasDemoCompany = async ({ database }) => (await database.getRow('memberships', ADMIN.id)) !== null;

/** Builds the demo company by running the real commands in memory, then copies the rows to the emulator. */
export const seedDemoCompany = async ({ auth, database }) => {
  const services = { ...createMemoryServices(Date.now()), auth };
  const company = await createCompanyDriver(services, {
    name: 'Bayline Biomedical',
    timeZone: 'America/Los_Angeles',
    admin: ADMIN,
  });
  const hospitals = await Promise.all(DEMO_HOSPITALS.map(company.addHospital));
  const models = await Promise.all(DEMO_MODELS.map(company.addModel));
  for (const person of DEMO_PEOPLE.filter((other) => other !== ADMIN)) {
    await company.addMember({ ...person, hospitalId: hospitals.find(({ name }) => name === person.hospitalName)?.id });
  }
  for (const [hospitalIndex, hospital] of hospitals.entries()) {
    for (const [index, model] of models.entries()) {
      const serial = `${DEMO_MODELS[index].serialPrefix}-${4100 + hospitalIndex}`;
      const machine = await company.addMachine({
        hospitalId: hospital.id,
        modelId: model.id,
        serial,
        location: DEMO_WARDS[index],
      });
      if (index === hospitalIndex)
        await company.reportFault(company.admin, machine, { description: DEMO_MODELS[index].faults[0][0] });
    }
  }
  await copyRows(services.database, database);
};
