// The app's root: loads the fonts and sets up the providers around the navigator.
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { Platform } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import CrashGuard from './src/components/CrashGuard.jsx'
import Icon from './src/components/Icon.jsx'
import { FONT_FILES, paperTheme } from './src/constants/themes.js'
import ConfirmProvider from './src/context/ConfirmContext.jsx'
import NoticeProvider from './src/context/NoticeContext.jsx'
import SessionProvider from './src/context/SessionContext.jsx'
import OneTab from './src/navigation/OneTab.jsx'
import RootNavigator from './src/navigation/RootNavigator.jsx'

SplashScreen.preventAutoHideAsync()

const PAPER_SETTINGS = { icon: Icon }

export default function App() {
  const [fontsReady, fontFailure] = useFonts(FONT_FILES)
  // A browser draws its texts again when their font comes, so it need not wait.
  if (!fontsReady && !fontFailure && Platform.OS !== 'web') return null
  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style="dark" />
        <OneTab>
          <NoticeProvider>
            <SessionProvider>
              {/* Inside the session, so that no question outlives it. */}
              <ConfirmProvider>
                <CrashGuard>
                  {(restarted) => <RootNavigator fromTop={restarted} onReady={SplashScreen.hide} />}
                </CrashGuard>
              </ConfirmProvider>
            </SessionProvider>
          </NoticeProvider>
        </OneTab>
      </PaperProvider>
    </SafeAreaProvider>
  )
}
