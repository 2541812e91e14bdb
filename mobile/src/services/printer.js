// Sends a page to the system's print dialog.
import { printAsync, selectPrinterAsync } from 'expo-print'
import { Platform } from 'react-native'

const NO_MARGINS = { left: 0, top: 0, right: 0, bottom: 0 }

/** Only iOS lets an app keep a printer. Elsewhere the dialog picks it. */
export const keepsPrinter = Platform.OS === 'ios'

/** What is known of a print that went on. Android answers as soon as its dialog opens. */
export const PRINT_STARTED = Platform.OS === 'ios' ? 'Badge sent to the printer' : 'Print dialog opened'

/** Lets the user pick a printer, and gives `{ name, url }`, or null when they close the list. */
export function choosePrinter() {
  return selectPrinterAsync().catch((error) => (error.code === 'ERR_PICKER_CANCELED' ? null : Promise.reject(error)))
}

/** Gives false when the user is known to have cancelled. */
export async function printPage({ html, width, height, printer }) {
  try {
    await printAsync({
      html,
      width: Math.round(width),
      height: Math.round(height),
      orientation: width > height ? 'landscape' : 'portrait',
      margins: NO_MARGINS,
      // Android would enlarge the text with the system's font size.
      textZoom: 100,
      printerUrl: printer?.url,
    })
    return true
  } catch (error) {
    if (error.code === 'ERR_PRINT_INCOMPLETE') return false
    throw error
  }
}
