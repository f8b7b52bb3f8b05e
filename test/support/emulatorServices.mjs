import { copyRows, createEmulatorServices } from '../../dev/functions/emulatorServices.mjs';
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase.mjs';
import { environment } from './environment.mjs';
import { createTestCompany } from './testCompany.mjs';

export const emulatorServices = createEmulatorServices(environment);

/**
 * Creates a test company on the emulators. It and the rows that `addRows(company)` returns are made in memory and
 * then copied, which is much faster than a transaction for each.
 */
export const createEmulatorCompany = async (addRows) => {
  const services = { ...emulatorServices, database: createMemoryDatabase() };
  const company = await createTestCompany(services);
  const addedRows = await addRows?.(company);

  await copyRows(services.database, emulatorServices.database);
  services.database = emulatorServices.database;
  return { ...company, ...addedRows };
};
