import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { app, openApp, phone, signedIn } from './phone'

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)

export const openTab = name => fireEvent.press(screen.getAllByText(name).at(-1))

export const callsTo = wanted => app.network.calls.filter(({ name }) => name === wanted)

export const animalRoute = ({ noticeNo }) => ({ name: 'AnimalDetail', params: { noticeNo } })

export const expectAboveTabs = (...routes) =>
  waitFor(() =>
    expect(app.navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }, ...routes])
  )

/** Opens a member's app, and waits for the look at the inbox that follows its socket's connection. */
export async function openAsMember() {
  const member = await signedIn()
  await openApp()
  await waitFor(() => expect(callsTo('get /notifications/news')).not.toEqual([]))
  await waitFor(() => expect(phone.tasks.size).toBe(1))
  return member
}
