import type { Coordinates } from '@patiyol/shared'
import { usePlatform } from './use-service-context'

interface ExternalApps {
  callPhoneNumber: (e164Number: string) => Promise<void>
  openDirections: (destination: Coordinates) => Promise<void>
  searchMaps: (text: string) => Promise<void>
}

/** A `geo:` URI opens whichever maps app an Android user has chosen. */
export function useExternalApps(): ExternalApps {
  const { appInfo, links } = usePlatform()
  const isIos = appInfo.os === 'ios'
  return {
    callPhoneNumber: e164Number => links.openUrl(`tel:${e164Number}`),
    openDirections: ({ lat, lng }) =>
      links.openUrl(`${isIos ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q='}${lat},${lng}`),
    searchMaps: text =>
      links.openUrl(
        `${isIos ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(text)}`
      ),
  }
}
