// Prints a page from a hidden frame, since a browser would otherwise print the app itself.
const FRAME_ID = 'printed-page'

export const keepsPrinter = false

/** A browser does not tell a cancelled print from one that was sent. */
export const PRINT_STARTED = 'Print dialog opened'

/** A browser's dialog picks the printer. */
export const choosePrinter = async () => null

/** Opens the print dialog. */
export async function printPage({ html }) {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  })
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
  await new Promise((resolve) => document.body.append(Object.assign(frame, { onload: resolve })))
  // The dialog stops the page, so a verdict is painted first.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
  frame.contentWindow.print()
  return true
}
