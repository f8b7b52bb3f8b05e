const createPerson = (displayName, role, details) => {
  const login = displayName.toLowerCase().split(' ')[0];
  return { id: `demo-${login}`, email: `${login}@demo.mendward.example`, displayName, role, ...details };
};

/** The fictional people of the demo company. */
export const DEMO_PEOPLE = [
  createPerson('Imani Okafor', 'staff', { hospitalName: 'Alder Point General' }),
  createPerson('Mateo Lindqvist', 'technician', { regionNames: ['City', 'Peninsula'], phone: '+1 415 555 0142' }),
  createPerson('Ruth Castellanos', 'admin'),
  createPerson('Devi Raman', 'manager'),
  createPerson('Yuna Petrakis', 'technician', { regionNames: ['East Bay', 'City'], phone: '+1 510 555 0177' }),
  createPerson('Callum Adeyemi', 'technician', { regionNames: [], phone: '+1 650 555 0119' }),
  createPerson('Hana Brightwater', 'staff', { hospitalName: 'Tern Lake Children’s Hospital' }),
];
