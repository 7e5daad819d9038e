/** After a tap on a gesture view, Chromium's emulated mousedown would blur the field that the tap focused. */
export function suppressEmulatedMouseEvents(): void {
  document.addEventListener('touchend', (event) => {
    const isCanvasTap =
      event.target instanceof HTMLCanvasElement ||
      (event.target instanceof Element && getComputedStyle(event.target).touchAction === 'none');
    if (isCanvasTap && event.cancelable) event.preventDefault();
  });
}
