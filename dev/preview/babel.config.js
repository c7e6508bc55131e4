module.exports = require('@patiyol/mobile/babel.config')
