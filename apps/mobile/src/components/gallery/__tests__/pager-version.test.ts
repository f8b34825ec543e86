import installed from 'react-native-pager-view/package.json'
import { expect, test } from 'vitest'

// On Android in 9.0.7, a swipe ends as a press, and a new pager opens on the last one's page.
test('the pager is not taken back to the version that Expo pins', () => {
  expect(installed.version.localeCompare('9.0.11', 'en', { numeric: true })).not.toBe(-1)
})
