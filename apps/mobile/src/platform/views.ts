import type { Language } from '@patiyol/shared'
import type { ComponentType } from 'react'
import type { TextInputProps } from 'react-native'
import type { ThemeName } from '../theme/colors'
import type { MapViewProps } from './map-view'

/** A modal picker, open while it is mounted. Values are `YYYY-MM-DD` or `HH:mm`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time'
  value: string
  minimumDate?: string
  maximumDate?: string
  labels: { title: string; confirm: string; cancel: string }
  language: Language
  themeName: ThemeName
  onConfirm: (value: string) => void
  onCancel: () => void
}

/** Fills its parent and requests camera permission when it mounts. */
export interface QrScannerProps {
  /** Can be called repeatedly for one code. */
  onScan: (text: string) => void
  onPermissionDenied: () => void
}

export interface PlatformViews {
  MapView: ComponentType<MapViewProps>
  DateTimePicker: ComponentType<DateTimePickerProps>
  QrScanner: ComponentType<QrScannerProps>
  /** A text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>
}
