import { Appearance, TextInput } from 'react-native';

// React Native behavior that react-native-web lacks.

const MIRRORED_ALIGNMENTS: Partial<Record<string, string>> = { left: 'right', right: 'left' };

export function defineMissingFunctions(): void {
  // The preview has no native dialogs to restyle.
  Object.assign(Appearance, { setColorScheme: () => {} });
  // @gorhom/bottom-sheet calls this getter, which react-native-web has under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** On a phone a multiline input grows, no input has a focus outline, and a long word wraps. */
export function addTextStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    textarea { field-sizing: content }
    input, textarea { outline: none }
    :where([dir='auto']) { max-width: 100% }`;
  document.head.append(style);
}

/** Swaps `textAlign` left and right, as a phone does in a right-to-left layout. Returns the undo. */
export function mirrorTextAlignment(): () => void {
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .flatMap((rule) => {
      const alignment = MIRRORED_ALIGNMENTS[rule.style.textAlign];
      // A phone does not mirror the alignment of a text input.
      return alignment
        ? `${rule.selectorText}:not(input, textarea) { text-align: ${alignment} }`
        : [];
    })
    .join('\n');
  document.head.append(style);
  return () => style.remove();
}
