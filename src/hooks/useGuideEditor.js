import { findGuideIssues, getGuideImageKey, isQuestion, MAX_STEP_COUNT, saveGuide } from '@mendward/domain';
import { useField } from '@tanstack/react-form';
import { useState } from 'react';
import { importAsset, pickAssets } from '../services/media/pickerService';
import { createId } from '../utils/createId';
import { useCommandForm } from './useCommandForm';
import { useMember, useSession } from './useSession';

const NO_BRANCHES = { yesNext: null, noNext: null };
// In a draft, a step's `attachment` describes a picture that was picked since the last save.
const NO_IMAGE = { imageKey: null, attachment: null };

const createStep = (fields) => ({
  id: createId(),
  text: '',
  endResolved: null,
  ...NO_BRANCHES,
  ...NO_IMAGE,
  ...fields,
});

const createInitialSteps = () => {
  const resolvedStep = createStep({ text: 'The machine is ready to use.', endResolved: true });
  const unresolvedStep = createStep({ text: 'The checks did not solve the problem.', endResolved: false });
  return [createStep({ yesNext: resolvedStep.id, noNext: unresolvedStep.id }), resolvedStep, unresolvedStep];
};

// The draft keeps these fields, so that changing a step's kind and changing it back loses nothing.
const clearUnusedFields = (step) => {
  if (isQuestion(step)) return step;
  return step.endResolved ? { ...step, ...NO_BRANCHES } : { ...step, ...NO_BRANCHES, ...NO_IMAGE };
};

const getAttachments = (steps) => steps.map((step) => step.attachment).filter(Boolean);

const createPayload = (values) => {
  const steps = values.steps.map(clearUnusedFields);
  return { modelId: values.modelId, steps, attachments: getAttachments(steps) };
};

/** Returns the state and actions of the form that edits `guide`, or creates one for `modelId` if there is none. */
export const useGuideEditor = ({ modelId, guide, onSaved }) => {
  const { id: userId, orgId } = useMember();
  const { uploads, draftStore } = useSession();
  const draftKey = `guide:${modelId}`;
  const [isDraftRestored] = useState(() => Boolean(draftStore.getState()[draftKey]));
  const [areIssuesShown, setAreIssuesShown] = useState(false);
  const [isImportingImage, setIsImportingImage] = useState(false);
  const { form, submit } = useCommandForm({
    definition: saveGuide,
    draftKey,
    defaultValues: { modelId, steps: guide?.steps ?? createInitialSteps() },
    toInput: createPayload,
    onSent: onSaved,
  });
  const stepsField = useField({ form, name: 'steps' });
  const steps = stepsField.state.value.map(clearUnusedFields);
  const issues = findGuideIssues(steps);

  const updateStep = ({ id }, fields) =>
    stepsField.handleChange((current) => current.map((step) => (step.id === id ? { ...step, ...fields } : step)));

  const replaceStepImage = (step, imageFields) => {
    updateStep(step, imageFields);
    return uploads.discardFiles(getAttachments([step]));
  };

  const pickStepImage = async (step, source) => {
    const [asset] = await pickAssets({ source, mediaTypes: ['images'], allowsMultipleSelection: false });
    if (!asset) return;
    setIsImportingImage(true);
    const attachment = await importAsset(userId, asset).finally(() => setIsImportingImage(false));
    await replaceStepImage(step, { attachment, imageKey: getGuideImageKey(orgId, attachment.id) });
  };

  const validateSteps = () => {
    setAreIssuesShown(issues.length > 0);
    return issues.length === 0;
  };

  return {
    steps,
    issues: areIssuesShown ? issues : [],
    isDraftRestored,
    isImportingImage,
    canAddStep: steps.length < MAX_STEP_COUNT,
    updateStep,
    /** Returns true if the steps are valid. Otherwise it makes `issues` list the reasons. */
    validateSteps,
    /** Appends an empty question, and returns it. */
    addStep: () => {
      const step = createStep();
      stepsField.handleChange((current) => [...current, step]);
      return step;
    },
    removeStep: (step) => {
      stepsField.handleChange((current) => current.filter(({ id }) => id !== step.id));
      return uploads.discardFiles(getAttachments([step]));
    },
    moveStepToStart: ({ id }) =>
      stepsField.handleChange((current) => [
        current.find((step) => step.id === id),
        ...current.filter((step) => step.id !== id),
      ]),
    pickStepImage,
    removeStepImage: (step) => replaceStepImage(step, NO_IMAGE),
    submitGuide: async () => {
      if (validateSteps()) await submit();
    },
    discardDraft: async () => {
      await draftStore.setState({ [draftKey]: undefined });
      await uploads.discardFiles(getAttachments(stepsField.state.value));
    },
  };
};
