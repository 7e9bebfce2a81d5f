import { createStore } from 'zustand/vanilla';

import { addEventListeners } from './eventListeners';

/** Office applications add a picture of the copied text to the clipboard. */
const isRichText = ({ types }) => types.includes('text/html') && types.includes('text/plain');

/** The items of `dataTransfer` are readable only during its event. */
function readTransfer(dataTransfer) {
  const assets = [];
  const directoryNames = [];
  for (const item of dataTransfer.items) {
    const file = item.getAsFile();
    if (item.webkitGetAsEntry()?.isDirectory) directoryNames.push(file.name);
    else if (file) assets.push({ file, name: file.name, mimeType: file.type });
  }
  return { assets, directoryNames };
}

/** Reports the files that are dropped on the window or pasted into it, as assets for `files.importAssets`. */
export function createIncomingFiles() {
  const store = createStore(() => ({ isDragging: false }));
  const listeners = [];
  let enteredElement = null;

  function setEnteredElement(element) {
    enteredElement = element;
    store.setState({ isDragging: element !== null && listeners.length > 0 });
  }

  /** By default, the browser would navigate to a dropped file, and the editor would embed it. */
  const createDragListener = (handleEvent) => (event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    event.stopPropagation();
    handleEvent(event);
  };

  addEventListeners(
    window,
    {
      dragenter: createDragListener(({ target }) => setEnteredElement(target)),
      // The pointer enters the next element before it leaves the previous one.
      dragleave: createDragListener(({ target }) => target === enteredElement && setEnteredElement(null)),
      dragover: createDragListener(({ dataTransfer }) => {
        dataTransfer.dropEffect = listeners.length > 0 ? 'copy' : 'none';
      }),
      drop: createDragListener(({ dataTransfer }) => {
        setEnteredElement(null);
        listeners.at(-1)?.(readTransfer(dataTransfer));
      }),
      paste(event) {
        const { clipboardData } = event;
        if (listeners.length === 0 || clipboardData.files.length === 0 || isRichText(clipboardData)) return;
        event.preventDefault();
        event.stopPropagation();
        listeners.at(-1)(readTransfer(clipboardData));
      },
    },
    { capture: true },
  );

  return {
    store,
    /** Only the latest subscriber receives the files. */
    subscribe(listener) {
      listeners.push(listener);
      return () => void listeners.splice(listeners.indexOf(listener), 1);
    },
  };
}
