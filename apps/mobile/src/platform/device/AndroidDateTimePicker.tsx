import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import type { DateTimePickerProps } from '../views'
import { fromPickerDate, toPickerDates } from './picker-dates'

/** Uses the imperative API, because the component resets the open dialog on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const getProps = useEffectEvent(() => props)
  useEffect(() => {
    const { mode, labels } = getProps()
    DateTimePickerAndroid.open({
      ...toPickerDates(getProps()),
      mode,
      is24Hour: true,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => getProps().onConfirm(fromPickerDate(date, mode)),
      onDismiss: () => getProps().onCancel(),
      onError: () => getProps().onCancel(),
    })
    // dismiss rejects when the activity has already been destroyed.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined)
  }, [])
  return null
}
