import { createStore } from 'zustand/vanilla'

export interface ToastOptions {
  message: string
  isError?: boolean
  action?: { label: string; onPress: () => unknown }
}

export interface ConfirmationOptions {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export const TAB_BAR_HEIGHT = 69

interface OverlayState {
  /** The controls at the bottom of the focused screen, which a toast must not cover. */
  footer: { height: number } | null
  toast: ToastOptions | null
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null
}

export const overlayStore = createStore<OverlayState>(() => ({
  footer: null,
  toast: null,
  confirmation: null,
}))

export function showToast(toast: ToastOptions): void {
  overlayStore.setState({ toast })
}

export function dismissToast(): void {
  overlayStore.setState({ toast: null })
}

/** Returns a function that removes the offset, unless another screen has replaced it. */
export function setToastOffset(height: number): () => void {
  const footer = { height }
  overlayStore.setState({ footer })
  return () => {
    if (overlayStore.getState().footer === footer) overlayStore.setState({ footer: null })
  }
}

export function resolveConfirmation(isConfirmed: boolean): void {
  overlayStore.getState().confirmation?.resolve(isConfirmed)
  overlayStore.setState({ confirmation: null })
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false)
  return new Promise(resolve => overlayStore.setState({ confirmation: { ...options, resolve } }))
}
