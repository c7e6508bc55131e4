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

interface OverlayState {
  toast: ToastOptions | null
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null
}

export const overlayStore = createStore<OverlayState>(() => ({ toast: null, confirmation: null }))

export function showToast(toast: ToastOptions): void {
  overlayStore.setState({ toast })
}

export function dismissToast(): void {
  overlayStore.setState({ toast: null })
}

export function resolveConfirmation(isConfirmed: boolean): void {
  overlayStore.getState().confirmation?.resolve(isConfirmed)
  overlayStore.setState({ confirmation: null })
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false)
  return new Promise(resolve => overlayStore.setState({ confirmation: { ...options, resolve } }))
}
