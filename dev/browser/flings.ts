/** Returns whether a drag that starts on `element` belongs to a gesture view, and not to a scroll view. */
function isInGestureView(element: Element | null): boolean {
  if (!element) return false;
  const { overflow, touchAction } = getComputedStyle(element);
  if (touchAction === 'none') return true;
  return !/auto|scroll/.test(overflow) && isInGestureView(element.parentElement);
}

/** A fast drag on a gesture view would start an invisible fling, and Chromium drops the tap that ends a fling. */
export function suppressFlingsOfGestureViews(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && isInGestureView(event.target as Element)) event.preventDefault();
    },
    { passive: false },
  );
}
