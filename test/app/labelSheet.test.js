import { renderLabelSheet } from '../../src/services/labelSheet';
import { runInSlices } from '../../src/utils/runInSlices.mjs';

const MACHINE = { hospitalId: 'north', labelCode: 'pump', name: 'Flowline 300', serial: 'N-100', location: 'ICU' };

const renderMarkup = async (machines) => {
  const hospitalsById = new Map([['north', { name: 'North General' }]]);
  const organization = { name: 'Harbor Service', onCallPhone: '415 555 0199' };
  return String(await runInSlices(renderLabelSheet({ machines, hospitalsById, organization })));
};

test('a label shows the name, the serial and the on-call number', async () => {
  expect(await renderMarkup([MACHINE])).toMatch(/Flowline 300.*SN N-100.*On call: 415 555 0199/s);
});

test('markup in a machine’s name is printed as text', async () => {
  expect(await renderMarkup([{ ...MACHINE, name: '<i>Pump</i>' }])).toContain('&lt;i&gt;Pump&lt;/i&gt;');
});

test('labels are ordered by ward number', async () => {
  const machines = ['Ward 10', 'Ward 2'].map((location) => ({ ...MACHINE, location }));
  expect(await renderMarkup(machines)).toMatch(/Ward 2.*Ward 10/s);
});

test('the labels of one ward are ordered by name, then serial', async () => {
  const machines = [
    { ...MACHINE, name: 'Vigil M8', serial: 'N-1' },
    { ...MACHINE, serial: 'N-10' },
    { ...MACHINE, serial: 'N-9' },
  ];
  expect(await renderMarkup(machines)).toMatch(/N-9.*N-10.*Vigil M8/s);
});
