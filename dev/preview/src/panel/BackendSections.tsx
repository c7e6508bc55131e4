import type { NotificationContent } from '@patiyol/mobile/src/platform/notifications'
import { useEffect, useState, type ReactNode } from 'react'
import { ListSection, type SectionProps } from './PanelElements'

const POLL_INTERVAL_MS = 2000
const MAX_ITEM_COUNT = 50

/** The newest items first, or null while the backend does not answer. */
function usePolledItems<Item>(url: string): Item[] | null {
  const [items, setItems] = useState<Item[] | null>([])
  useEffect(() => {
    function fetchItems(): void {
      fetch(url)
        .then(response => response.json() as Promise<{ items: Item[] }>)
        .then(body => setItems(body.items.slice(-MAX_ITEM_COUNT).reverse()))
        .catch(() => setItems(null))
    }
    fetchItems()
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [url])
  return items
}

export function BackendSections({
  device: { appInfo, controls },
  onOpen,
}: SectionProps): ReactNode {
  const mails = usePolledItems<{ to: string; text: string }>(`${appInfo.apiUrl}/dev/mail`)
  const pushes = usePolledItems<{ token: string; payload: NotificationContent }>(
    `${appInfo.apiUrl}/dev/push`
  )
  const unreachableText = `The backend at ${appInfo.apiUrl} does not answer.`

  function tapPush(payload: NotificationContent): void {
    controls.setForeground(true)
    controls.tapPush(payload)
    onOpen?.()
  }

  return (
    <>
      <ListSection
        title="Sign-in mail"
        emptyText={mails ? 'Sign in with any address; its code appears here.' : unreachableText}
        items={mails ?? []}
        renderItem={({ to, text }) => (
          <>
            <strong>{to}</strong>
            {text}
          </>
        )}
      />
      <ListSection
        title="Pushes"
        emptyText={pushes ? 'Nearby alerts and tag scans appear here.' : unreachableText}
        items={pushes ?? []}
        renderItem={({ token, payload }) => (
          <>
            <span className="panel-hint">
              {token === controls.getState().pushToken ? 'To this phone' : 'To another phone'}
            </span>
            <strong>{payload.title}</strong>
            {payload.body}
            <div className="panel-row">
              <button type="button" onClick={() => tapPush(payload)}>
                Tap
              </button>
            </div>
          </>
        )}
      />
    </>
  )
}
