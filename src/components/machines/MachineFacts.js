import { useRow } from '../../hooks/useRows';
import { formatCalendarDate } from '../../utils/format';
import { Card, DetailList, PillRow } from '../common';
import { MACHINE_PRESENTER } from './machinePresenters';

export const MachineFacts = ({ machine }) => {
  const hospital = useRow('hospitals', machine.hospitalId).row;
  return (
    <Card gap="md">
      <PillRow pills={MACHINE_PRESENTER.getCardProps(machine).pills} />
      <DetailList
        items={{
          Hospital: hospital?.name,
          'Ward or room': machine.location,
          Serial: machine.serial,
          'Asset tag': machine.assetTag,
          UDI: machine.udi,
          Installed: machine.installedAt && formatCalendarDate(machine.installedAt),
          'Warranty end': machine.warrantyEnd && formatCalendarDate(machine.warrantyEnd),
        }}
      />
    </Card>
  );
};
