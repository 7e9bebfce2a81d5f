import { useState } from 'react';

/** Closes a modal layer on the first choice, and passes that choice, or null, to `onFinish` once it is gone. */
export function useModalChoice(onFinish) {
  const [result, setResult] = useState(null);
  const chooseValue = (value) => setResult((previous) => previous ?? { value });
  const layerProps = {
    isOpen: result === null,
    onClose: () => chooseValue(null),
    onDismissed: () => onFinish(result.value),
  };
  return { layerProps, chooseValue };
}
