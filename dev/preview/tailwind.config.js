module.exports = require('@patiyol/mobile/tailwind.config')
