import { Dimensions } from 'react-native';

/** Imitates the system's text size setting. As on a phone, it scales text and leaves icons unchanged. */
export function simulateFontScale(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `input, textarea, [style*='font-family: Inter'] { text-size-adjust: ${100 * fontScale}%; }`,
  );
  document.adoptedStyleSheets.push(styleSheet);

  const getBrowserDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getBrowserDimensions(dimension), { fontScale });
}
