import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before the user leaves a changed form that saves no draft. */
export const DiscardGuard = ({ form }) => {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);

  usePreventRemove(isChanged, ({ data: { action } }) => {
    if (form.state.isSubmitSuccessful) navigation.dispatch(action);
    else setLeaveAction(action);
  });
  if (!leaveAction) return null;

  return (
    <Sheet title="Leave without saving?" onClose={() => setLeaveAction(null)}>
      <AppText tone="textSecondary">Your changes will be lost.</AppText>
      <Button label="Keep editing" onPress={() => setLeaveAction(null)} />
      <Button variant="danger" label="Discard changes" onPress={() => navigation.dispatch(leaveAction)} />
    </Sheet>
  );
};
