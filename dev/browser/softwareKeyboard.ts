import { DeviceEventEmitter, Keyboard } from 'react-native';

/** A phone's keyboard with its suggestion bar, as a fraction of the window height. */
const HEIGHT_RATIO = 0.42;
const KEY_ROWS = { text: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '], number: ['123', '456', '789', ',0.'] };
const STYLES = `
  body:has(#keyboard) #root { height: ${100 * (1 - HEIGHT_RATIO)}%; }
  #keyboard { position: fixed; inset: ${100 * (1 - HEIGHT_RATIO)}% 0 0; display: grid; gap: 8px;
    padding: 40px 6px 28px; background: lightgray; font: 20px sans-serif; }
  #keyboard div { display: flex; gap: 6px; }
  #keyboard span { flex: 1; display: grid; place-items: center; border-radius: 6px; background: white; }
`;

function renderKeys(rows: string[]): string {
  return rows.map((row) => `<div>${row.replace(/./g, '<span>$&</span>')}</div>`).join('');
}

/**
 * Displays a picture of a keyboard while a text field is focused. The app shrinks to the area above it, because
 * KeyboardAvoidingView does nothing in a browser; the keyboard therefore reports that it covers no height.
 */
export function simulateSoftwareKeyboard(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(STYLES);
  document.adoptedStyleSheets.push(styleSheet);
  const keyboard = Object.assign(document.createElement('div'), { id: 'keyboard' });
  Object.assign(Keyboard, {
    isVisible: () => keyboard.isConnected,
    metrics: () => ({ height: 0 }),
    addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
  });

  document.addEventListener('focusin', ({ target }) => {
    if (
      !(target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) ||
      target.type === 'checkbox'
    )
      return;
    const isNumeric = ['decimal', 'numeric'].includes(target.inputMode);
    keyboard.innerHTML = renderKeys(isNumeric ? KEY_ROWS.number : KEY_ROWS.text);
    document.body.append(keyboard);
    // As on a phone, the event follows the render that focused the field.
    queueMicrotask(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 0 } }));
  });

  function hideKeyboard(): void {
    if (document.activeElement instanceof HTMLInputElement) return;
    keyboard.remove();
    DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } });
  }
  // As on a phone, a button does not take the focus. The app would otherwise resize between press and click.
  document.addEventListener(
    'mousedown',
    (event) => {
      if ((event.target as Element).closest('[role="button"], [role="radio"]')) event.preventDefault();
    },
    { capture: true },
  );
  document.addEventListener('focusout', ({ relatedTarget }) => {
    // A tapped button takes the focus before its click, and must not move in between.
    if (relatedTarget instanceof HTMLButtonElement) setTimeout(hideKeyboard);
    else hideKeyboard();
  });
}
