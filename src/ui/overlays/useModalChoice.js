import { useState } from 'react';

/**
 * Closes a modal layer on the first choice. Once the layer is gone, passes that choice, or null, to the
 * `onFinish` that was current when the user chose.
 */
export function useModalChoice(onFinish) {
  const [result, setResult] = useState(null);
  const chooseValue = (value) => setResult((previous) => previous ?? { value, onFinish });
  const layerProps = {
    isOpen: result === null,
    onClose: () => chooseValue(null),
    onDismissed: () => result.onFinish(result.value),
  };
  return { layerProps, chooseValue };
}
