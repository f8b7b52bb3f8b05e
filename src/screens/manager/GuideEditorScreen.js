import { deleteGuide, getModelName, MAX_STEP_COUNT } from '@mendward/domain';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  Button,
  ConfirmButton,
  DetailPage,
  ErrorText,
  Notice,
  Page,
  Row,
  SourceState,
  Stack,
} from '../../components/common';
import { GuidePreview } from '../../components/guides/GuidePreview';
import { StepEditor } from '../../components/guides/StepEditor';
import { useGuide } from '../../hooks/useGuide';
import { useGuideEditor } from '../../hooks/useGuideEditor';
import { useSendCommand } from '../../hooks/useSession';

const TITLE = 'Self-diagnosis guide';

const GuideForm = ({ model, guide, onClose }) => {
  const sendCommand = useSendCommand();
  const editor = useGuideEditor({ modelId: model.id, guide, onSaved: onClose });
  const [expandedStepId, setExpandedStepId] = useState(guide ? null : editor.steps[0].id);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const discardChanges = async () => {
    await editor.discardDraft();
    onClose();
  };
  const removeGuide = async () => {
    await sendCommand(deleteGuide, { id: guide.id });
    await discardChanges();
  };

  const footer = (
    <>
      <ErrorText>{editor.issues[0]?.message}</ErrorText>
      <Row isWrapping>
        <Button
          variant="secondary"
          icon={Play}
          label="Preview"
          onPress={() => setIsPreviewOpen(editor.validateSteps())}
        />
        <Button label="Save guide" isFlexible disabled={editor.isImportingImage} onPress={editor.submitGuide} />
      </Row>
    </>
  );

  return (
    <Page eyebrow={getModelName(model)} title={TITLE} footer={footer}>
      {editor.isDraftRestored && (
        <Notice title="You have unsaved changes" message="Hospitals see them only after you save the guide.">
          <ConfirmButton
            label="Discard changes"
            title="Discard your changes?"
            message="Everything that you changed since the last save is lost."
            confirmLabel="Discard"
            onConfirm={discardChanges}
          />
        </Notice>
      )}
      <Stack gap="sm">
        {editor.steps.map(({ id }, index) => (
          <StepEditor
            key={id}
            editor={editor}
            index={index}
            isExpanded={id === expandedStepId}
            onToggle={() => setExpandedStepId(id === expandedStepId ? null : id)}
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label={editor.canAddStep ? 'Add a step' : `At most ${MAX_STEP_COUNT} steps`}
          disabled={!editor.canAddStep}
          onPress={() => setExpandedStepId(editor.addStep().id)}
        />
      </Stack>
      {guide && (
        <ConfirmButton
          label="Delete guide"
          title="Delete this guide?"
          message="Hospital staff will go straight to a new ticket for this model."
          confirmLabel="Delete"
          onConfirm={removeGuide}
        />
      )}
      {isPreviewOpen && <GuidePreview steps={editor.steps} onClose={() => setIsPreviewOpen(false)} />}
    </Page>
  );
};

export const GuideEditorScreen = ({ navigation, route }) => {
  const source = useGuide(route.params.id);
  // An empty form must not stand in for a guide that has yet to load, or saving it would replace that guide.
  if (source.isLoading) {
    return (
      <Page title={TITLE}>
        <SourceState source={source} />
      </Page>
    );
  }
  return (
    <DetailPage title={TITLE} collection="machineModels" id={route.params.id}>
      {(model) => <GuideForm model={model} guide={source.guide} onClose={() => navigation.goBack()} />}
    </DetailPage>
  );
};
