import { acknowledgeContractEnd, needsRenewal } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useHospitalRows } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { Button, CommandButton, Notice, Row } from '../common';

export const RenewalNotice = ({ contract }) => {
  const navigation = useNavigation();
  const contracts = useHospitalRows('contracts', contract.hospitalId).rows;
  const today = useToday();
  if (!needsRenewal(contract, contracts, today)) return null;

  return (
    <Notice
      tone="warning"
      title="This contract ends soon"
      message="Renewing adds a contract that follows it. To extend this one, edit its last day."
    >
      <Row isWrapping>
        <Button
          label="Renew it"
          isFlexible
          onPress={() => navigation.navigate('ContractForm', { renewedId: contract.id })}
        />
        <CommandButton
          isFlexible
          variant="secondary"
          label="Let it end"
          definition={acknowledgeContractEnd}
          payload={{ id: contract.id }}
        />
      </Row>
    </Notice>
  );
};
