import { registerRootComponent } from 'expo'
import { App } from './src/App'
// The system may start the app only to run this task, so it is defined before any screen.
import './src/store/alerts/background'

registerRootComponent(App)
