import type { FakeDevice } from '../../../fakes/fake-device'

/**
 * Fails the app's requests and sockets while the phone is offline, including those in progress.
 * The control panel uses `fetch`, which stays connected.
 */
export function blockNetworkWhileOffline({ appInfo, connectivity }: FakeDevice): void {
  const backendHost = new URL(appInfo.apiUrl).host
  const connections = new Set<XMLHttpRequest | WebSocket>()

  function trackConnection(connection: XMLHttpRequest | WebSocket, endEventName: string): void {
    if (connections.has(connection)) return
    connections.add(connection)
    connection.addEventListener(endEventName, () => connections.delete(connection))
  }

  const sendRequest = XMLHttpRequest.prototype.send
  XMLHttpRequest.prototype.send = function (body) {
    if (!connectivity.isOnline()) return void this.dispatchEvent(new ProgressEvent('error'))
    trackConnection(this, 'loadend')
    sendRequest.call(this, body)
  }

  const sendMessage = WebSocket.prototype.send
  WebSocket.prototype.send = function (data) {
    if (new URL(this.url).host === backendHost) {
      if (!connectivity.isOnline()) return this.close()
      trackConnection(this, 'close')
    }
    sendMessage.call(this, data)
  }

  connectivity.subscribe(isOnline => {
    if (isOnline) return
    for (const connection of connections) {
      if (connection instanceof WebSocket) connection.close()
      else connection.abort()
    }
  })
}
