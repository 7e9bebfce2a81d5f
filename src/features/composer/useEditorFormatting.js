import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/** Connects a toolbar to the BodyEditor that receives the returned `editorProps`. */
export function useEditorFormatting() {
  const editorRef = useRef(null);
  const selectionRef = useRef({ start: 0, end: 0, text: '' });
  const linkRef = useRef(null);
  const [formatStates, setFormatStates] = useState({});
  const navigation = useNavigation();

  // The navigator hides the keyboard only for a TextInput, which the editor is not.
  useEffect(() => navigation.addListener('blur', () => editorRef.current?.blur()), [navigation]);

  const editorProps = {
    ref: editorRef,
    onChangeState: ({ nativeEvent }) => setFormatStates(nativeEvent),
    onChangeSelection({ nativeEvent }) {
      selectionRef.current = nativeEvent;
    },
    onLinkDetected(link) {
      linkRef.current = link;
    },
  };

  const formatting = {
    formatStates,
    runCommand: (command) => editorRef.current?.[command](),
    getSelection: () => selectionRef.current,
    insertLink: ({ start, end, text }, url) => editorRef.current?.setLink(start, end, text || url, url),
    removeLink() {
      const { start, end } = linkRef.current?.url ? linkRef.current : selectionRef.current;
      editorRef.current?.removeLink(start, end);
    },
  };
  return { editorProps, formatting };
}
