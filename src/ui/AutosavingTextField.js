import { useState } from 'react';

import { TextField } from './TextField';

/** Calls `onSave` with every change, so that leaving the page in any way loses no text. */
export function AutosavingTextField({ initialValue, onSave, ...fieldProps }) {
  const [value, setValue] = useState(initialValue);

  function changeValue(text) {
    setValue(text);
    onSave(text);
  }

  return <TextField value={value} onChangeText={changeValue} {...fieldProps} />;
}
