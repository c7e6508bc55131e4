const section = document.getElementById('location')
const notice = section.querySelector('.notice')
const retryButton = section.querySelector('button')

function showState(state) {
  section.hidden = state === 'denied'
  notice.className = 'notice ' + state
  notice.lastElementChild.textContent = section.dataset[state]
  retryButton.hidden = state !== 'failed'
}

async function sendPosition({ coords }) {
  try {
    const response = await fetch(section.dataset.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        id: section.dataset.scanId,
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
      }),
      // The finder may tap Call before the request ends.
      keepalive: true,
    })
    if (response.ok) showState('sent')
    else showState(response.status === 429 ? 'limited' : 'failed')
  } catch {
    showState('failed')
  }
}

function shareLocation() {
  showState('pending')
  navigator.geolocation.getCurrentPosition(
    sendPosition,
    error => showState(error.code === error.PERMISSION_DENIED ? 'denied' : 'failed'),
    { enableHighAccuracy: true, timeout: 20000, maximumAge: 60000 }
  )
}

retryButton.addEventListener('click', shareLocation)
if (navigator.geolocation) shareLocation()
