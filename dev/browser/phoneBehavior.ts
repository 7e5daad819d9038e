/** Removes the browser's focus outline from text fields, and react-native-web's teal from switch thumbs. */
function overrideBrowserStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    input, textarea { outline: none; }
    div:has(+ input[role='switch']) { background-color: white !important; }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}

/** A browser scrolls even a clipping view to reveal a focused element, which displaces a sheet that is opening. */
function preventScrollingOfClippingViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      // Assigning scrollTop cancels a smooth horizontal scroll, even if the value stays 0.
      if (!(target instanceof HTMLElement) || target.scrollTop === 0) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );
}

export function imitatePhoneViews(): void {
  overrideBrowserStyles();
  preventScrollingOfClippingViews();
}
