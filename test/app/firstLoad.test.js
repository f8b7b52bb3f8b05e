import { waitFor } from '@testing-library/react-native';
import { FIRST_LOAD_PAGE_SIZE, subscribeFromStart } from '../../src/services/sync/firstLoad';
import { createMemoryApi } from '../support/memoryApi.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const QUERY = { collection: 'hospitals', where: [['orgId', '==', 'large']] };

test.each([FIRST_LOAD_PAGE_SIZE - 1, FIRST_LOAD_PAGE_SIZE, 2 * FIRST_LOAD_PAGE_SIZE + 1])(
  'a first load delivers %i rows that share one update time, and the two added afterwards',
  async (rowCount) => {
    const company = await createTestCompany();
    const api = createMemoryApi(company, company.admin);
    const addRow = (id, updatedAt) =>
      company.services.database.collections.get('hospitals').set(id, { id, orgId: 'large', updatedAt });
    for (let index = 0; index < rowCount; index += 1) addRow(`old-${index}`, 1);

    let currentRows = [];
    subscribeFromStart(api, QUERY, ({ rows, isCurrent }) => {
      if (isCurrent) currentRows = rows;
    });
    await waitFor(() => expect(currentRows.length).toBe(rowCount));

    for (const id of ['new-1', 'new-2']) addRow(id, 2);
    api.publishSnapshots();
    await waitFor(() => expect(currentRows.length).toBe(rowCount + 2));
  },
);
