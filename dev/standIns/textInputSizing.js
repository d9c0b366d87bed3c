/** A multiline TextInput grows with its text on a phone; a textarea does so only with this rule. */
export function enableTextInputSizing() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}
