import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { appTurns, followLink, phone, signedIn } from './phone'
import { callsTo, press } from './steps'

async function flipAlerts(times) {
  for (let left = times; left > 0; left--) {
    const saved = callsTo('patch /alert-prefs').length
    const before = (await screen.findByLabelText('Interested-animal alerts')).props
    await fireEvent(screen.getByLabelText('Interested-animal alerts'), 'valueChange')
    await waitFor(() => expect(callsTo('patch /alert-prefs')).toHaveLength(saved + 1))
    await waitFor(() =>
      expect(screen.getByLabelText('Interested-animal alerts').props.value).toBe(!before.value)
    )
  }
}

describe('a refused permission', () => {
  beforeEach(() => void (phone.userAllows = false))

  test('for notifications is asked once, and shows the way to the settings', async () => {
    phone.notificationPermission = 'unasked'
    await signedIn()
    await followLink('adoption://app/alerts')
    await press('My alerts', 'radio')
    await flipAlerts(2)
    await press('Open settings')
    await flipAlerts(2)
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
    expect(await screen.findByText(/is off for this app/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Search regions')).toBeOnTheScreen()
    expect(phone.prompts).toEqual(['location'])
  })
})
