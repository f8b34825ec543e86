import which from 'which'

// The headless shell is the same engine without a window's parts, and takes less time.
const onPath = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
  .map(name => which.sync(name, { nothrow: true }))
  .find(path => path !== null)

/** With neither the setting nor a browser on PATH, Playwright uses its own download. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath }

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Seoul',
}
