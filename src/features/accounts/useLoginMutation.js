import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';

/** Returns the mutation that passes the values of `form` to `logIn`, with a `submit` handler that starts it. */
export function useLoginMutation(form, logIn, onSuccess) {
  const mutation = useMutation({ mutationFn: logIn, meta: { hasInlineError: true } });
  useDiscardConfirmation(form.formState.isDirty && !mutation.isSuccess);

  // Navigating after the render lets the screen close without the discard confirmation.
  const handleSuccess = useEffectEvent(() => onSuccess?.());
  useEffect(() => {
    if (mutation.isSuccess) handleSuccess();
  }, [mutation.isSuccess]);

  const submit = form.handleSubmit((values) => {
    Keyboard.dismiss();
    if (!mutation.isPending) mutation.mutate(values);
  });
  return { ...mutation, submit };
}
