import { registerRootComponent } from 'expo'
import { App } from './src/App'
// `useTranslation` needs this to have run, and only a bare import runs before its first use.
import './src/i18n'
// The system may start the app only to run this task, so it is defined before any screen.
import './src/store/alerts/background'

registerRootComponent(App)
