import AxeBuilder from '@axe-core/playwright';
import { assignVisit } from '@mendward/domain';
import { addDemoGuides } from '../../dev/demo/guides.mjs';
import { createEmulatorCompany } from '../support/emulatorServices.mjs';
import { listRoutePatterns, listScreenPaths, openScreen } from '../support/screens.mjs';
import { expect, test } from './fixtures.mjs';

const addRowsForEveryScreen = async (company) => {
  const { nurse, technician, manager, machine, model, hospital } = company;
  const addTicket = async (status, fields) =>
    company.advanceTo(technician, await company.reportFault(nurse, machine, fields), status);
  const resolvedTicket = await addTicket('resolved', { priority: 'high' });
  const ticket = await addTicket('in_progress', { priority: 'critical', isHarmReported: true });
  await addDemoGuides(company, [model, model, model]);

  const nextYear = new Date().getFullYear() + 1;
  const contract = await company.addContract({ startDate: `${nextYear}-02-01`, endDate: `${nextYear}-12-31` });
  const [visit] = await company.getContractVisits(contract);
  await company.send(manager, assignVisit, { visitId: visit.id, technicianId: technician.id });

  const [report] = await company.findRows('reports');
  const ids = {
    ticketId: ticket.id,
    resolvedTicketId: resolvedTicket.id,
    reportId: report.id,
    machineId: machine.id,
    modelId: model.id,
    hospitalId: hospital.id,
    contractId: contract.id,
    visitId: visit.id,
    memberId: technician.id,
  };
  return { pathsByRole: listScreenPaths(ids) };
};

const findSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
};

test('the screen list has every route', () => {
  const paths = Object.values(listScreenPaths({}))
    .flat()
    .map((path) => path.split('?')[0]);
  const isListed = (pattern) => paths.some((path) => new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(path));
  expect(listRoutePatterns().filter((pattern) => !isListed(pattern))).toEqual([]);
});

for (const [role, memberName] of Object.entries({ manager: 'admin', staff: 'nurse', technician: 'technician' })) {
  test(`axe finds nothing serious on any ${role} screen, in any theme`, async ({ openApp }) => {
    test.slow();
    const company = await createEmulatorCompany(addRowsForEveryScreen);
    const device = await openApp();
    const findings = [];
    const auditScreen = async (name) =>
      findings.push(...(await findSeriousViolations(device.page)).map((finding) => `${name}: ${finding}`));

    await device.getField('Work e-mail').waitFor();
    await auditScreen('sign-in');
    await device.signIn(company[memberName].email);
    for (const path of company.pathsByRole[role]) {
      await openScreen(device, path);
      for (const colorScheme of ['light', 'dark']) {
        await device.page.emulateMedia({ colorScheme });
        await auditScreen(`/${path} ${colorScheme}`);
      }
    }
    await openScreen(device, 'profile');
    await device.choose('Night shift');
    for (const path of company.pathsByRole[role]) {
      await openScreen(device, path);
      await auditScreen(`/${path} dim`);
    }
    expect(findings).toEqual([]);
  });
}
