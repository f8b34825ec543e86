import { addAnimal, expect, test } from '../support/fixtures'
import { button, heading } from '../support/locators'

const TITLE = 'White dog, 12 kg'
const MARKUP = `"><script>alert(1)</script> $& <b>쉼터`

const addDog = (server, fields) =>
  addAnimal(server, {
    kind: 'dog',
    breed: '믹스견',
    region: '서울특별시 강남구',
    photos: 2,
    fields: {
      colorCd: '흰색',
      weight: '12(Kg)',
      age: `${new Date().getFullYear() - 3}(년생)`,
      specialMark: '.',
      ...fields,
    },
  })

const openGraph = page =>
  page
    .locator('meta[property^="og:"]')
    .evaluateAll(tags =>
      Object.fromEntries(tags.map(tag => [tag.getAttribute('property').slice(3), tag.content]))
    )

/** Keeps the app's scripts back until the function that it gives is called. */
async function holdScripts(page) {
  let release
  const released = new Promise(resolve => (release = resolve))
  await page.route('**/*.js', route => released.then(() => route.continue()))
  return release
}

test.describe('without JavaScript, as a messenger reads it', () => {
  test.use({ javaScriptEnabled: false })

  test("every link has a preview, in which a shelter's text stays text", async ({
    page,
    server,
  }) => {
    const animal = await addDog(server, { careRegNo: '999999900000002', careNm: MARKUP })
    const oldLink = `/app/animals/${encodeURIComponent(animal.noticeNo)}`
    expect(animal.sharePath).toMatch(/^\/a\/\d{15}$/)
    for (const link of [`${animal.sharePath}?utm_source=chat`, oldLink]) {
      await page.goto(link)
      const tags = await openGraph(page)
      expect(tags).toMatchObject({ title: TITLE, url: server.url + animal.sharePath })
      expect(tags.description.split(' · ')).toEqual([
        'Gangnam-gu, Seoul',
        expect.stringMatching(/^Notice \d+ \w+ \d{4} to \d+ \w+ \d{4}$/),
        MARKUP,
      ])
      await expect(page.getByText(MARKUP)).toBeVisible()
      expect((await fetch(tags.image)).headers.get('content-type')).toBe('image/jpeg')
    }

    const { image } = await openGraph(page)
    const other = await addAnimal(server)
    await page.goto(`/app/picks?a=${animal.sharePath.slice(3)}&a=${other.sharePath.slice(3)}`)
    expect(await openGraph(page)).toMatchObject({ title: '2 rescue animals to look at', image })
    await page.goto('/app/search?kind=cat&sex=F')
    expect(await openGraph(page)).toMatchObject({
      title: 'A search for rescue animals',
      url: page.url(),
    })

    const inNoLanguage = await server.call('GET', animal.sharePath)
    expect(String(inNoLanguage.body)).toContain('<title>흰색 강아지, 12kg</title>')
    expect(inNoLanguage.headers.get('vary')).toContain('Accept-Language')
  })
})

for (const [width, colorScheme] of [
  [390, 'light'],
  [1280, 'dark'],
]) {
  test(`the photo and title come first, and Detail takes their place: ${width}, ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const animal = await addDog(server)
    const photo = `img[src*="${animal.imageUrls[0]}"]`
    const looks = async scope => ({
      photo: await scope.locator(photo).filter({ visible: true }).first().boundingBox(),
      title: await heading(scope, TITLE).boundingBox(),
      type: await heading(scope, TITLE).evaluate(title => {
        const { color, font } = getComputedStyle(title)
        return { color, font }
      }),
    })
    await page.setViewportSize({ width, height: 844 })
    await page.emulateMedia({ colorScheme })
    const release = await holdScripts(page)
    await page.goto(animal.sharePath, { waitUntil: 'commit' })
    const poster = page.locator('#poster')
    await expect(poster.locator('img')).not.toHaveJSProperty('naturalWidth', 0)
    const ahead = await looks(poster)

    const watch = await poster.evaluateHandle(
      (element, selector) => ({
        uncovered: new Promise(resolve =>
          new MutationObserver(() => {
            if (element.isConnected) return
            const image = document.querySelector(`[data-testid=photo-carousel] ${selector}`)
            const opacity = image?.complete && getComputedStyle(image).opacity
            resolve({ opacity, text: document.body.innerText })
          }).observe(document.body, { childList: true })
        ),
      }),
      photo
    )
    release()
    expect(await watch.evaluate(({ uncovered }) => uncovered)).toEqual({
      opacity: '1',
      text: expect.stringMatching(/White dog, 12\skg/),
    })
    expect(await looks(page.locator('#root'))).toEqual(ahead)
  })
}

test('the poster gives way to a failure too', async ({ page, server }) => {
  const animal = await addDog(server)
  await page.route(/\/(shared-)?animals\?/, route => route.abort())
  await page.goto(animal.sharePath)
  await expect(button(page, 'Retry')).toBeVisible()
  await expect(page.locator('#poster')).toBeHidden()
})
