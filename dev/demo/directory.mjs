const createHospital = (name, address, [lat, lng], regionName, contactName, contactPhone) => ({
  name,
  address,
  lat,
  lng,
  regionName,
  contactName,
  contactPhone,
});

/** Fictional hospitals, placed around San Francisco Bay. */
export const DEMO_HOSPITALS = [
  createHospital(
    'Alder Point General',
    '1200 Alder Point Way, San Francisco',
    [37.7631, -122.4576],
    'City',
    'Nora Whitlock',
    '+1 415 555 0101',
  ),
  createHospital(
    'Tern Lake Children’s Hospital',
    '88 Tern Lake Avenue, Oakland',
    [37.8123, -122.2561],
    'East Bay',
    'Samir Haddad',
    '+1 510 555 0133',
  ),
  createHospital(
    'Larkfield Surgical Center',
    '415 Larkfield Road, San Mateo',
    [37.5548, -122.3131],
    'Peninsula',
    'Grace Obuya',
    '+1 650 555 0164',
  ),
  createHospital(
    'Ferry Hill Dialysis Clinic',
    '9 Ferry Hill Lane, San Francisco',
    [37.7916, -122.4052],
    'City',
    'Luis Marchetti',
    '+1 415 555 0188',
  ),
];

/** Fictional models. Each fault has what the nurse reports, what the technician does, and the part used. */
export const DEMO_MODELS = [
  {
    manufacturer: 'Corvane',
    modelName: 'Flowline 300',
    kind: 'Infusion pump',
    serialPrefix: 'CF',
    gtin: '02000000041018',
    faults: [
      [
        'The occlusion alarm sounds although the line is clear.',
        'Replaced the downstream pressure sensor and verified the flow rate.',
        'Pressure sensor',
      ],
      [
        'Switches off a few minutes after it is unplugged.',
        'The battery held 18% of its rated charge. Replaced it and ran a full cycle.',
        'Battery pack',
      ],
    ],
  },
  {
    manufacturer: 'Halden',
    modelName: 'Vigil M8',
    kind: 'Patient monitor',
    serialPrefix: 'HV',
    gtin: '02000000041025',
    faults: [
      [
        'The SpO₂ reading drops out when the cable moves.',
        'Found a broken conductor at the plug. Replaced the cable and checked it on a simulator.',
        'SpO₂ trunk cable',
      ],
      [
        'The blood pressure cuff inflates but gives no reading.',
        'Replaced a leaking hose connector. Leak test passed.',
        'Hose connector',
      ],
    ],
  },
  {
    manufacturer: 'Ostrava Medical',
    modelName: 'ClearVac 2',
    kind: 'Suction unit',
    serialPrefix: 'OC',
    gtin: '02000000041032',
    faults: [
      [
        'Suction is weak even at the highest setting.',
        'Replaced the lid seal and the filter. Vacuum is back within specification.',
        'Seal and filter kit',
      ],
    ],
  },
  {
    manufacturer: 'Aerith',
    modelName: 'Respira V5',
    kind: 'Ventilator',
    serialPrefix: 'AR',
    gtin: '02000000041049',
    faults: [
      [
        'Fails its self-test with an oxygen sensor error.',
        'Replaced the oxygen cell and calibrated it at 21% and 100%.',
        'Oxygen cell',
      ],
    ],
  },
  {
    manufacturer: 'Halden',
    modelName: 'Pulse D2',
    kind: 'Defibrillator',
    serialPrefix: 'HP',
    gtin: '02000000041056',
    faults: [
      [
        'The daily test ends with “service required”.',
        'Replaced the therapy cable and measured the delivered energy.',
        'Therapy cable',
      ],
    ],
  },
];

export const DEMO_WARDS = ['ICU, bay 2', 'Emergency', 'Ward 3 East', 'Theatre 1', 'Recovery', 'Ward 5 West'];
