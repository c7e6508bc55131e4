import { CameraView, useCameraPermissions } from 'expo-camera'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { QrScannerProps } from '../views'

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true })
  const reportDenial = useEffectEvent(onPermissionDenied)
  useEffect(() => {
    if (permission?.granted === false) reportDenial()
  }, [permission])

  if (!permission?.granted) return null
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  )
}
