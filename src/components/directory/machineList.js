import { MachineCard } from '../machines/MachineCard';
import { MACHINE_PRESENTER } from '../machines/machinePresenters';

/** Returns the `ListPage` props that search and show machines to a manager. */
export const getMachineListProps = (hospitalsById) => {
  const getHospitalName = (machine) => hospitalsById.get(machine.hospitalId)?.name;
  const columns = [
    { title: 'Machine', flex: 3, getCell: ({ name, kind }) => ({ text: name, detail: kind }) },
    {
      title: 'Serial and tag',
      flex: 2,
      getCell: ({ serial, assetTag }) => ({ text: serial && `SN ${serial}`, detail: assetTag }),
    },
    {
      title: 'Hospital',
      flex: 3,
      getCell: (machine) => ({ text: getHospitalName(machine), detail: machine.location }),
    },
    { title: 'Status', flex: 2, getCell: (machine) => ({ pills: MACHINE_PRESENTER.getCardProps(machine).pills }) },
  ];
  return {
    searchLabel: 'Name, serial, tag or ward',
    getSearchFields: MACHINE_PRESENTER.getSearchFields,
    table: { columns, rowNoun: 'machine', getRouteName: () => 'Machine' },
    renderRow: (machine) => <MachineCard machine={machine} hospitalName={getHospitalName(machine)} />,
  };
};
