import type { NotificationRequest } from '@patiyol/mobile/src/platform/notifications'
import { toWallClockTime } from '@patiyol/shared'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { listNotificationActions, MAX_PENDING_COUNTS } from '../../../fakes/notifications'
import { ListSection, type SectionProps } from './PanelElements'

export function NotificationSections({
  device: { store, controls },
  onOpen,
}: SectionProps): ReactNode {
  const state = useStore(store)
  const pendingRequests = controls.listPendingNotifications()

  function tapNotification(id: string, actionId?: string): void {
    controls.setForeground(true)
    controls.tapNotification(id, actionId)
    onOpen?.()
  }

  function renderRequest(request: NotificationRequest): ReactNode {
    return (
      <>
        <span className="panel-hint">
          {toWallClockTime(request.timestampMs, state.timeZone).replace('T', ' ')} ·{' '}
          {request.soundPack} sound
        </span>
        <strong>{request.title}</strong>
        {request.body}
        <div className="panel-row">
          <button type="button" onClick={() => tapNotification(request.id)}>
            Tap
          </button>
          {listNotificationActions(state, request).map(action => (
            <button
              key={action.id}
              type="button"
              onClick={() => tapNotification(request.id, action.id)}
            >
              {action.title}
            </button>
          ))}
        </div>
      </>
    )
  }

  return (
    <>
      <ListSection
        title="Delivered notifications"
        emptyText={
          state.notificationPermission === 'granted'
            ? 'Move the clock past a pending notification to deliver it.'
            : 'Nothing is delivered until notifications are allowed.'
        }
        items={state.presentedNotifications.toReversed()}
        renderItem={renderRequest}
      />
      <ListSection
        title="Pending notifications"
        emptyText="Add a vaccine or a reminder to schedule one."
        summary={`${pendingRequests.length} of the ${MAX_PENDING_COUNTS[state.os]} that the system holds`}
        items={pendingRequests}
        renderItem={renderRequest}
      />
    </>
  )
}
