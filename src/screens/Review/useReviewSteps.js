import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** The form value that each step edits. The last step also has everything else. */
const STEP_FIELDS = ['travellers', 'extras', 'contact'];
export const STEP_COUNT = STEP_FIELDS.length;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Shows the review form as three steps if `isStepped`, and otherwise as one page. */
export default function useReviewSteps(form, isStepped) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);

  // The server can refuse a field of an earlier step.
  const invalidStepIndex = STEP_FIELDS.findIndex(field => form.errors[field]);
  if (form.submitCount > 0 && invalidStepIndex >= 0 && invalidStepIndex < stepIndex) {
    setStepIndex(invalidStepIndex);
  }

  usePreventRemove(isFocused && stepIndex > 0, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? setStepIndex(stepIndex - 1)
      : navigation.dispatch(action),
  );

  async function openNextStep() {
    const errors = await form.validateForm();
    if (errors[STEP_FIELDS[stepIndex]]) {
      // The submit fails validation, which reveals the errors.
      await form.submitForm();
    } else {
      form.resetForm({ values: form.values });
      setStepIndex(stepIndex + 1);
    }
  }

  const isShown = field => !isStepped || STEP_FIELDS[stepIndex] === field;
  return {
    stepIndex,
    hasTravellers: isShown('travellers'),
    hasExtras: isShown('extras'),
    isLast: isShown('contact'),
    openNextStep,
  };
}
