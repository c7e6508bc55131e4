import './global.css'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './src/App'
import { createDevicePlatform } from './src/platform/device/device-platform'
import { createAppRuntime } from './src/services/app-runtime'

// At module scope, because a headless launch runs the background tasks without mounting a view.
const runtime = createAppRuntime(createDevicePlatform())

registerRootComponent(() => createElement(App, { runtime }))
