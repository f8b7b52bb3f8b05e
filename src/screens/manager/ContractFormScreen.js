import { CONTRACT_TYPE_LABELS, saveContract, shiftDate } from '@mendward/domain';
import { Button, ChoiceField, DetailPage, DiscardGuard, FormField, Page, toOptions } from '../../components/common';
import { getOneYearTerm } from '../../components/contracts/contractTerm';
import { MachinesField } from '../../components/contracts/MachinesField';
import { TermFields } from '../../components/contracts/TermFields';
import { HospitalField } from '../../components/hospitals/HospitalField';
import { useCommandForm, useFieldValue } from '../../hooks/useCommandForm';
import { useOnlyHospitalId } from '../../hooks/useOnlyHospitalId';
import { useHospitalRows, useRowsById } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../utils/createId';
import { parseInteger } from '../../utils/parseInteger';

/** Saves `terms` as a new contract unless they have an `id`. Only a form with a `draftKey` can change the hospital. */
const ContractForm = ({ title, terms, draftKey, navigation }) => {
  const machinesById = useRowsById('machines');
  const { form, submit } = useCommandForm({
    definition: saveContract,
    draftKey,
    defaultValues: {
      ...terms,
      visitsPerYear: String(terms.visitsPerYear),
      machineIds: terms.machineIds.filter((id) => !machinesById.get(id)?.isArchived),
    },
    toInput: (values) => ({ id: createId(), ...values, visitsPerYear: parseInteger(values.visitsPerYear) }),
    onSent: () => navigation.goBack(),
  });
  const hospitalId = useFieldValue(form, 'hospitalId');
  const hospital = useRowsById('hospitals').get(hospitalId);
  const machines = useHospitalRows('machines', hospitalId);

  const changeHospital = (id) => {
    if (id !== hospitalId) form.setFieldValue('machineIds', []);
    form.setFieldValue('hospitalId', id);
  };

  return (
    <Page
      eyebrow={!draftKey && hospital?.name}
      title={title}
      footer={<Button label="Save contract" onPress={submit} />}
    >
      {draftKey && <FormField form={form} name="hospitalId" control={HospitalField} onChange={changeHospital} />}
      <FormField form={form} name="machineIds" control={MachinesField} source={machines} disabled={hospitalId === ''} />
      <FormField form={form} name="type" control={ChoiceField} label="Type" options={toOptions(CONTRACT_TYPE_LABELS)} />
      <TermFields form={form} />
      <FormField
        form={form}
        name="visitsPerYear"
        label="Maintenance visits a year"
        kind="integer"
        hint="They are spread evenly from the first day. None is planned in the past."
      />
      {!draftKey && <DiscardGuard form={form} />}
    </Page>
  );
};

const NewContractForm = ({ hospitalId, navigation }) => {
  const onlyHospitalId = useOnlyHospitalId();
  const terms = {
    hospitalId: hospitalId ?? onlyHospitalId ?? '',
    type: 'AMC',
    visitsPerYear: 2,
    machineIds: [],
    ...getOneYearTerm(useToday()),
  };
  return (
    <ContractForm
      title="Add a contract"
      terms={terms}
      draftKey={`contract:${hospitalId ?? ''}`}
      navigation={navigation}
    />
  );
};

const getRenewalTerms = ({ hospitalId, type, visitsPerYear, machineIds, endDate }) => ({
  hospitalId,
  type,
  visitsPerYear,
  machineIds,
  ...getOneYearTerm(shiftDate(endDate, 1)),
});

/** Edits the route's contract `id`, adds a successor to `renewedId`, or adds a contract. */
export const ContractFormScreen = ({ navigation, route }) => {
  const { id, renewedId, hospitalId } = route.params ?? {};
  if (!id && !renewedId) return <NewContractForm hospitalId={hospitalId} navigation={navigation} />;

  const title = id ? 'Edit contract' : 'Renew contract';
  return (
    <DetailPage title={title} collection="contracts" id={id ?? renewedId} hidesArchived>
      {(contract) => (
        <ContractForm title={title} terms={id ? contract : getRenewalTerms(contract)} navigation={navigation} />
      )}
    </DetailPage>
  );
};
