import { createStore, useStore } from 'zustand';

export interface Toast {
  message: string;
  /** Default: `success`. */
  tone?: 'success' | 'info' | 'danger';
  action?: { label: string; onPress: () => void };
  /** The object that `action` operates on, which `dismissOwnedToasts` takes. */
  owner?: object;
  /** A pinned toast stays for its full duration. Any other is replaced by the next toast. */
  isPinned?: boolean;
}

interface ToastState {
  toasts: Toast[];
  /** Height of the controls at the bottom of the screen that toasts stay above, with the safe area. */
  bottomOffset: number;
  /** While a sheet is open, toasts are displayed at the top of the screen. */
  openSheetCount: number;
}

const toastStore = createStore<ToastState>(() => ({ toasts: [], bottomOffset: 0, openSheetCount: 0 }));

function removeToasts(shouldRemove: (toast: Toast) => boolean): void {
  const { toasts } = toastStore.getState();
  if (toasts.some(shouldRemove))
    toastStore.setState({ toasts: toasts.filter((toast) => !shouldRemove(toast)) });
}

export function showToast(toast: Toast): void {
  removeToasts(({ isPinned, message }) => !isPinned || message === toast.message);
  toastStore.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
}

export function dismissToast(dismissedToast: Toast): void {
  removeToasts((toast) => toast === dismissedToast);
}

export function dismissOwnedToasts(owner: object): void {
  removeToasts((toast) => toast.owner === owner);
}

export function dismissAllToasts(): void {
  removeToasts(() => true);
}

export function useToasts(): Toast[] {
  return useStore(toastStore, (state) => state.toasts);
}

export function setToastOffset(bottomOffset: number): void {
  toastStore.setState({ bottomOffset });
}

export function useToastOffset(): number {
  return useStore(toastStore, (state) => state.bottomOffset);
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  toastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => toastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}

export function useHasOpenSheet(): boolean {
  return useStore(toastStore, (state) => state.openSheetCount > 0);
}
