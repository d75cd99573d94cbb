import '@/lib/device/polyfills'

import { registerRootComponent } from 'expo'

import { App } from '@/app/App'

registerRootComponent(App)
