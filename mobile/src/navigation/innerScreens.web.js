// The inner screens in a browser. Their decoder starts loading with them, while there is still a network.
import '../services/decoder.web.js'

export * from './innerScreens.js'
