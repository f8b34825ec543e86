import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { app, appTurns, endApp, followLink, phone, signedIn } from './phone'
import { server } from './server'
import { callsTo, press, type } from './steps'

const picked = (...names) => ({ assets: names.map(name => ({ uri: `file:///${name}.heic` })) })
const drafts = async () => (await AsyncStorage.getAllKeys()).filter(key => /draft/.test(key))

async function openCompose() {
  await followLink('adoption://app/compose')
  await screen.findByLabelText('Your story')
}

async function pickOne() {
  phone.gallery.mockResolvedValueOnce(picked('a'))
  await press('Gallery')
  await screen.findByText('1 / 5')
}

describe('a new post', () => {
  let draftKey
  beforeEach(async () => {
    draftKey = `post-draft:${(await signedIn()).user.id}:new`
    await openCompose()
  })

  test('comes back, with the new photo, after the system ends the app behind its camera', async () => {
    await pickOne()
    await type('Your story', 'Bori')
    await appTurns('background')
    await endApp()

    phone.pendingPicks.push(picked('b'))
    await openCompose()
    await screen.findByText('2 / 5')
    expect(screen.getByLabelText('Your story')).toHaveDisplayValue('Bori')
    expect(await drafts()).toEqual([])
  })

  test('is not kept once it has outlived the background', async () => {
    await type('Your story', 'Bori')
    await appTurns('background')
    expect(await drafts()).toEqual([draftKey])
    await appTurns('active')
    expect(await drafts()).toEqual([])
  })

  test('is not stored untouched, and still gets the photo of an interrupted camera', async () => {
    await appTurns('background')
    expect(await drafts()).toEqual([])
    await endApp()

    phone.pendingPicks.push(picked('a'))
    await openCompose()
    expect(await screen.findByText('1 / 5')).toBeVisible()
  })

  test('replaces no earlier post when restored, and is forgotten when it saves in the background', async () => {
    await pickOne()
    await appTurns('background')
    const kept = await AsyncStorage.getItem(draftKey)
    await press('Post')
    await waitFor(async () => expect(await drafts()).toEqual([]))
    const [first] = callsTo('post /posts')
    await endApp()

    // As if the app had been ended before the server's answer.
    await AsyncStorage.setItem(draftKey, kept)
    await openCompose()
    await screen.findByText('1 / 5')
    await appTurns('background')
    expect(await drafts()).toEqual([draftKey])
    await press('Post')
    await waitFor(async () => expect(await drafts()).toEqual([]))
    expect(callsTo('post /posts')[0].body.id).not.toBe(first.body.id)
  })

  test('tells the gallery how many photos still fit, and does not open it for a sixth', async () => {
    phone.gallery
      .mockResolvedValueOnce(picked('a', 'b'))
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValueOnce(picked('c', 'd', 'e'))
    for (const count of [2, 2, 5]) {
      await press('Gallery')
      await screen.findByText(`${count} / 5`)
    }
    await press('Gallery')

    expect(await screen.findByText('A post can have up to 5 photos.')).toBeVisible()
    expect(phone.gallery.mock.calls.map(([options]) => options.selectionLimit)).toEqual([5, 3, 3])
  })

  test("sends a camera's photo as a file, compressed to a format with transparency", async () => {
    phone.camera.mockResolvedValue(picked('bori'))
    await press('Camera')
    await screen.findByText('1 / 5')
    await type('Your story', ' Bori ')
    await press('Post')

    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Feed'))
    expect(phone.compressed).toEqual([['file:///bori.heic', { maxWidth: 1600, maxHeight: 1600 }]])
    expect(callsTo('post /media')).toMatchObject([
      { body: [{ fieldName: 'file', uri: 'file:///bori.heic.webp', type: 'image/webp' }] },
    ])
    expect(await server.call('GET', `/posts/${callsTo('post /posts')[0].body.id}`)).toMatchObject({
      text: 'Bori',
      imageUrls: [expect.stringMatching('^/media/')],
      linkedNoticeNo: null,
    })
  })
})
