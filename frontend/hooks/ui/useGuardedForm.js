import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const DISCARD_CONFIRMATION = {
  icon: 'pencil',
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  closeLabel: 'Keep editing',
};

/**
 * The behaviour of a form that fills a screen: it asks before edits are lost, shows errors from the
 * first attempt to save, and closes once. `confirmation` has the props of a `ConfirmationDialog`.
 * @param {{ isEdited: boolean, errorMessages: Record<string, string> }} form The first key of
 *   `errorMessages` is the field that receives the focus.
 */
export function useGuardedForm({ isEdited, errorMessages }) {
  const navigation = useNavigation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [confirmation, setConfirmation] = useState(null);
  const isCommittedRef = useRef(false);
  const inputsRef = useRef({});

  usePreventRemove(isEdited, ({ data: { action } }) => {
    if (isCommittedRef.current) navigation.dispatch(action);
    else requestConfirmation(DISCARD_CONFIRMATION, () => navigation.dispatch(action));
  });

  function requestConfirmation(content, confirm) {
    const onClose = () => setConfirmation(null);
    Keyboard.dismiss();
    setConfirmation({
      ...content,
      onClose,
      onConfirm() {
        onClose();
        confirm();
      },
    });
  }

  return {
    confirmation,
    requestConfirmation,
    /** Returns the `ref` and `errorMessage` props of a field. */
    getFieldProps: (name) => ({
      ref(input) {
        inputsRef.current[name] = input;
      },
      errorMessage: isSubmitted ? errorMessages[name] : undefined,
    }),
    /** Shows the errors. Focusing the first invalid field scrolls it into view. */
    revealErrors() {
      setIsSubmitted(true);
      inputsRef.current[Object.keys(errorMessages)[0]]?.focus();
    },
    /** Runs `applyChange` and closes the screen. */
    commitChange(applyChange) {
      // A second tap during the closing transition would otherwise close the screen below too.
      if (isCommittedRef.current) return;
      isCommittedRef.current = true;
      applyChange();
      navigation.goBack();
    },
  };
}
