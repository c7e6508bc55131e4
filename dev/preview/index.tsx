import '@expo/metro-runtime'
import '@patiyol/mobile/global.css'
import './src/styles/frame.css'
import './src/styles/panel.css'
import './src/styles/views.css'
import { registerRootComponent } from 'expo'
import { PreviewRoot } from './src/PreviewRoot'

registerRootComponent(PreviewRoot)
