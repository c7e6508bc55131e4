const { withDangerousMod } = require('expo/config-plugins')

function assertApiUrl(config) {
  const { apiUrl } = config.extra
  if (/^https?:\/\//.test(apiUrl) && URL.canParse(apiUrl)) return config
  throw new Error(
    `API_URL in apps/mobile/.env must be the backend's http(s) URL, received "${apiUrl}"`
  )
}

/** Runs only when a native project is generated: the JavaScript bundles do not hold the address. */
module.exports = function withApiUrlCheck(config) {
  return withDangerousMod(withDangerousMod(config, ['ios', assertApiUrl]), [
    'android',
    assertApiUrl,
  ])
}
