import { CommonActions, getStateFromPath, type NavigationAction } from '@react-navigation/native'
import type { Unsubscribe } from '../platform/system'
import type { ServiceContext } from '../services/context'
import { recordError } from '../services/crash-reports'
import { handleReminderAction } from '../services/reminders/notification-actions'
import { showToast } from '../store/overlay-store'
import type { TabParams } from './params'
import { STACK_ROUTES } from './routes'

const URL_PREFIX = 'patiyol://'
const TAB_PATHS: Record<keyof TabParams, string> = {
  Pets: 'pets',
  Health: 'health',
  Walk: 'walk',
  Map: 'map',
  Deals: 'deals',
}
const LINK_CONFIG = {
  screens: {
    ...TAB_PATHS,
    ...Object.fromEntries(
      Object.entries(STACK_ROUTES).flatMap(([name, { path }]) => (path ? [[name, path]] : []))
    ),
  },
}

function getLinkAction(url: string): NavigationAction | null {
  if (!url.startsWith(URL_PREFIX)) return null
  const route = getStateFromPath(url.slice(URL_PREFIX.length), LINK_CONFIG)?.routes[0]
  if (!route) return null
  return route.name in TAB_PATHS
    ? CommonActions.navigate('Tabs', { screen: route.name, params: route.params }, { pop: true })
    : CommonActions.navigate(route.name, route.params)
}

/** Routes incoming URLs and notification responses. An unknown URL is ignored. */
export function subscribeToDeepLinks(
  context: ServiceContext,
  dispatchAction: (action: NavigationAction) => void
): Unsubscribe {
  const { platform, i18n } = context

  function openLink(url: string | undefined): void {
    const action = url ? getLinkAction(url) : null
    if (action) dispatchAction(action)
  }

  const subscriptions = [
    platform.links.subscribe(openLink),
    platform.notifications.subscribeToResponses(response => {
      if (response.actionId === null) return openLink(response.data.url)
      handleReminderAction(context, response).catch((error: unknown) => {
        recordError(platform, error)
        showToast({ message: i18n.t('common.errors.save'), isError: true })
      })
    }),
  ]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
