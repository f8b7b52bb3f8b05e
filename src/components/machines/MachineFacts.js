import { getCoverage } from '@mendward/domain';
import { useRow, useRows } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/format';
import { Card, DetailList, PillRow } from '../common';
import { formatCoverage } from '../contracts/contractText';
import { MACHINE_PRESENTER } from './machinePresenters';

export const MachineFacts = ({ machine }) => {
  const hospital = useRow('hospitals', machine.hospitalId).row;
  const coverage = getCoverage(machine, useRows('contracts').rows, useToday());
  return (
    <Card gap="md">
      <PillRow pills={MACHINE_PRESENTER.getCardProps(machine).pills} />
      <DetailList
        items={{
          Model: machine.name,
          Hospital: hospital?.name,
          'Ward or room': machine.location,
          Serial: machine.serial,
          'Asset tag': machine.assetTag,
          UDI: machine.udi,
          Installed: machine.installedAt && formatCalendarDate(machine.installedAt),
          Coverage: formatCoverage(coverage),
          'Warranty end': machine.warrantyEnd && formatCalendarDate(machine.warrantyEnd),
        }}
      />
    </Card>
  );
};
