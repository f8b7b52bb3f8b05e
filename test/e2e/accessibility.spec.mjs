import { randomUUID } from 'node:crypto';
import { assignVisit, inviteMember } from '@mendward/domain';
import { addDemoGuides } from '../../dev/demo/guides.mjs';
import { createAuditor } from '../support/axe.mjs';
import { DESK_VIEWPORT, PHONE_VIEWPORT } from '../support/device.mjs';
import { createEmulatorCompany } from '../support/emulatorServices.mjs';
import { listRoutePatterns, listScreenPaths, openScreen } from '../support/screens.mjs';
import { expect, test } from './fixtures.mjs';
import { signOut, tapEach, uploadPhoto } from './steps.mjs';

// Sheets then open without an animation.
const CONTEXT_OPTIONS = { reducedMotion: 'reduce' };
// The side rail is on each of these, and each has a layout of its own at a desk.
const DESK_PATHS = ['', 'dispatch', 'tickets', 'visits', 'hospitals', 'equipment', 'team', 'contracts'];

/** Returns one sheet or modal of each kind by role, as the path of a screen and the button that opens it. */
const listDialogs = ({ ticketId, resolvedTicketId, modelId, contractId, visitId }) => ({
  staff: [
    ['new-ticket', /^Machine:/],
    [`ticket/${resolvedTicketId}`, 'Still broken'],
    [`ticket/${resolvedTicketId}`, 'Open Photo 1'],
  ],
  technician: [
    ['profile', /^Away until/],
    [`ticket/${ticketId}/report`, 'Sign'],
  ],
  manager: [
    [`ticket/${ticketId}`, 'Hand over'],
    [`ticket/${ticketId}`, 'Change priority'],
    ['tickets', 'Dates'],
    [`visit/${visitId}`, 'Move'],
    [`guide/${modelId}`, 'Preview'],
    [`contract/${contractId}`, 'Delete contract'],
    [`contract-form?id=${contractId}`, '1 machine chosen'],
  ],
});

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
  const [reportPhoto] = await company.findRows('attachments');
  await uploadPhoto(company, technician, reportPhoto.id);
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
  return { pathsByRole: listScreenPaths(ids), dialogsByRole: listDialogs(ids) };
};

const auditPaths = async (device, paths, auditScreen) => {
  for (const path of paths) {
    await openScreen(device, path);
    await auditScreen(`/${path} at ${device.page.viewportSize().width} px`);
  }
};

const auditDialogs = async (device, dialogs, auditScreen) => {
  const dialog = device.page.getByRole('dialog');
  for (const [path, buttonName] of dialogs) {
    await openScreen(device, path);
    await device.tap(buttonName);
    // A trial click waits until the dialog has stopped moving.
    await dialog.getByRole('button', { name: /^(Close|Cancel)$/ }).click({ trial: true });
    await auditScreen(`/${path} after ${buttonName}`);
    await device.page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });
  }
};

const selectNightShift = async (device) => {
  await openScreen(device, 'profile');
  await device.choose('Night shift');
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
    const device = await openApp(company[memberName], CONTEXT_OPTIONS);
    const { findings, auditLightAndDark, auditNightShift } = await createAuditor(device.page);

    const auditRole = async (auditScreen) => {
      await auditPaths(device, company.pathsByRole[role], auditScreen);
      await auditDialogs(device, company.dialogsByRole[role], auditScreen);
      if (role !== 'manager') return;
      await device.page.setViewportSize(DESK_VIEWPORT);
      await auditPaths(device, DESK_PATHS, auditScreen);
      await device.page.setViewportSize(PHONE_VIEWPORT);
    };
    await auditRole(auditLightAndDark);
    await selectNightShift(device);
    await auditRole(auditNightShift);
    expect(findings).toEqual([]);
  });
}

test('axe finds nothing serious between sign-in and joining, in any theme', async ({ company, openApp }) => {
  const device = await openApp(null, CONTEXT_OPTIONS);
  const { findings, auditLightAndDark, auditNightShift } = await createAuditor(device.page);

  const auditJoining = async (auditScreen) => {
    const email = `${randomUUID()}@example.org`;
    await company.addRow('invites', inviteMember, { email, displayName: 'Ana Silva', role: 'technician' });
    await device.fill({ 'Work e-mail': email });
    await auditScreen('sign-in');
    await device.tap('E-mail me a code');
    await device.tap('Sign in');
    await device.getText(/^Local inbox: \d+/).waitFor();
    await auditScreen('code step with an error');
    await device.tap('Use this code');
    await device.getButton('Join Harbor Service').waitFor();
    await auditScreen('not linked');
    await device.tap('Set up your company');
    await auditScreen('company form');
    await tapEach(device, ['Back', 'Join Harbor Service']);
    await device.page.getByRole('tablist').waitFor();
  };
  await auditJoining(auditLightAndDark);
  await selectNightShift(device);
  await signOut(device);
  await auditJoining(auditNightShift);
  expect(findings).toEqual([]);
});
