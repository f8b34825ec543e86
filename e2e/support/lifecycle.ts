/** Sends the app to the background with 'hidden', and brings it back with 'visible'. */
export const setVisibility = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, state)
