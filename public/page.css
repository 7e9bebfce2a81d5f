/* What React Native's styles cannot express. The colors are those of src/ui/tokens.js. */
:root {
  --background: light-dark(#f5f9ff, #071427);
  --accent-text: light-dark(#0a55cc, #5a9cff);
  --secondary-text: light-dark(#4f5f77, #9db2d6);

  color-scheme: light dark;
  background: var(--background);
  scrollbar-color: color-mix(in srgb, var(--secondary-text) 45%, transparent) transparent;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

input {
  text-overflow: ellipsis;
}

/*
 * The ring is inside the control, because capsules and cards clip their content. Its inner line keeps it visible on
 * an accent fill. :where() has no specificity, so a control's own radius wins. A text field's frame shows its focus.
 */
:where([tabindex='0']:focus-visible:not(input, textarea, [contenteditable])) {
  border-radius: 24px;
  outline: 2px solid var(--accent-text);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--background);
}

:where([tabindex='-1']:focus-visible) {
  outline: none;
}
