import { SYMPTOMS } from '@mendward/domain';
import { useFieldValue } from '../../hooks/useCommandForm';
import { ChoiceField, FormField, ToggleField } from '../common';
import { MediaField } from '../media/MediaField';
import { DiagnosisAnswers } from './DiagnosisAnswers';
import { OnCallNotice } from './OnCallNotice';
import { PriorityField } from './PriorityField';
import { UsableField } from './UsableField';

const SYMPTOM_OPTIONS = SYMPTOMS.map((symptom) => ({ label: symptom.label, value: symptom }));

export const FaultFields = ({ form }) => {
  const description = useFieldValue(form, 'description');
  const priority = useFieldValue(form, 'priority');
  const diagnosisAnswers = useFieldValue(form, 'diagnosisAnswers');
  const chosenSymptom = SYMPTOMS.find((symptom) => description.startsWith(symptom.description));

  const chooseSymptom = (symptom) => {
    const typedText = description.slice(chosenSymptom?.description.length).trim();
    form.setFieldValue('description', `${symptom.description} ${typedText}`.trim());
    form.setFieldValue('priority', symptom.priority);
    form.setFieldValue('isMachineUsable', symptom.isMachineUsable);
  };

  return (
    <>
      <ChoiceField label="Symptom" options={SYMPTOM_OPTIONS} value={chosenSymptom} onChange={chooseSymptom} />
      <FormField form={form} name="description" label="What is wrong?" multiline />
      <FormField form={form} name="priority" control={PriorityField} />
      {priority === 'critical' && <OnCallNotice title="Patient first: move to backup equipment" />}
      <FormField form={form} name="isMachineUsable" control={UsableField} />
      <MediaField form={form} label="Photos and videos" allowsVideo />
      <FormField
        form={form}
        name="isHarmReported"
        control={ToggleField}
        label="A patient was or could have been harmed"
        hint="Alerts the service managers. Give no patient details."
      />
      <DiagnosisAnswers answers={diagnosisAnswers} />
    </>
  );
};
