// Registers the app with Expo.
import { registerRootComponent } from 'expo'
import App from './App.js'

registerRootComponent(App)
