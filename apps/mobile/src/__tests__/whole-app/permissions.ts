import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { appTurns, followLink, phone, signedIn } from './phone'
import { callsTo, press } from './steps'

async function turnAlertsOffAndOn() {
  const name = 'Interested-animal alerts'
  // Each platform's switch has its own name for the value.
  const isOn = ({ props }) => props.value ?? props.on
  for (const on of [false, true]) {
    const saved = callsTo('patch /alert-prefs').length
    await fireEvent(await screen.findByLabelText(name), 'valueChange', on)
    await waitFor(() => expect(callsTo('patch /alert-prefs')).toHaveLength(saved + 1))
    await waitFor(() => expect(isOn(screen.getByLabelText(name))).toBe(on))
  }
}

describe('a refused permission', () => {
  beforeEach(() => void (phone.userAllows = false))

  test('for notifications is asked once, and shows the way to the settings', async () => {
    phone.notificationPermission = 'unasked'
    await signedIn()
    await followLink('adoption://app/alerts')
    await press('My alerts', 'radio')
    await turnAlertsOffAndOn()
    await press('Open settings')
    await turnAlertsOffAndOn()
    expect(callsTo('patch /alert-prefs').at(-1).body).toEqual({ interestedAlerts: true })
    expect(phone.prompts).toEqual(['notifications', 'settings'])

    phone.notificationPermission = 'granted'
    await appTurns('active')
    await waitFor(() => expect(screen.queryByText('Open settings')).toBeNull())
  })

  test('for the camera says where to allow it', async () => {
    await signedIn()
    await followLink('adoption://app/compose')
    await press('Camera')
    expect(await screen.findByText(/Allow the camera in your phone's settings/)).toBeVisible()
    expect(phone.camera).not.toHaveBeenCalled()
  })

  test('for the location leads to the list of districts', async () => {
    await followLink('adoption://app/lost-pet')
    await press('Describe your pet')
    await press('Use my location')
    // A window of its own on a phone, the picker is here a child of the sheet that it hides.
    const anywhere = { includeHiddenElements: true }
    expect(await screen.findByText(/is off for this app/, anywhere)).toBeOnTheScreen()
    expect(screen.getByLabelText('Search regions', anywhere)).toBeOnTheScreen()
    expect(phone.prompts).toEqual(['location'])
  })
})
