const TOUCH_TARGET = 44

const faultsOf = (locator, fault, find, argument?) =>
  locator
    .filter({ visible: true })
    .evaluateAll(find, argument)
    .then(names => names.map(name => `${fault}: ${name}`))

/** A pager's next photo and the last chips are meant to lie beside the window. */
const stickingOut = elements =>
  elements
    .filter(element => !element.closest('[data-testid=photo-carousel], [data-testid=filter-chips]'))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect()
      return left < -1 || right > innerWidth + 1
    })
    .map(element => element.ariaLabel ?? element.textContent)

/** Cards and the push banner shorten what people wrote, and lead to the whole of it. */
const cutShort = texts =>
  texts
    .filter(
      text =>
        !text.closest('[data-testid=animal-card], [data-testid=post], [data-testid=push-banner]')
    )
    .filter(
      text => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4
    )
    .map(text => text.textContent)

const smallerThan = (controls, least) =>
  controls
    // A card that has left the list since it was found has no size.
    .filter(control => control.isConnected)
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
    .map(control => control.ariaLabel ?? control.textContent)

/** What is outside the window, cut short, or too small for a thumb. */
export async function layoutFaults(page) {
  const controls = page.locator(
    '[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], a, textarea, input:not([role=switch])'
  )
  const texts = page.locator('[dir=auto]:not(input, textarea)')
  const faults = await Promise.all([
    faultsOf(controls.or(texts), 'outside the window', stickingOut),
    faultsOf(texts, 'cut short', cutShort),
    faultsOf(controls, 'too small', smallerThan, TOUCH_TARGET),
  ])
  return faults.flat()
}
