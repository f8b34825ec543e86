const SWIPE_STEPS = 8
/** The browser reports one finger's move at a time, so coarse steps would shake the focus. */
const PINCH_STEPS = 32

const between = ([x1, y1], [x2, y2], share) => [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share]

/** A locator's click waits by itself for the spot of the last tap. Input by coordinates needs this. */
const unguarded = page => page.getByTestId('tap-guard').first().waitFor({ state: 'detached' })

/** Real touch events, through the DevTools protocol. A point is `[x, y]`. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page)
  const send = (type, points = [], firstFinger = 0) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id: firstFinger + id })),
    })
  const lift = () => send('touchEnd')

  /** Moves each finger along its `[from, to]`, and leaves them down. */
  async function hold(...paths) {
    const at = share => paths.map(([from, to]) => between(from, to, share))
    const steps = paths.length > 1 ? PINCH_STEPS : SWIPE_STEPS
    await unguarded(page)
    await send('touchStart', at(0))
    // A gesture counts from where it is recognised, so it gets that far in small steps.
    for (let step = 1; step <= steps; step++) await send('touchMove', at((step / steps) ** 2))
  }

  /** Sent without waiting in between, or a busy machine would part the taps. */
  async function tap(...points) {
    await unguarded(page)
    await Promise.all(points.flatMap(point => [send('touchStart', [point]), lift()]))
  }

  return {
    hold,
    lift,
    send,
    async swipe(from, to) {
      await hold([from, to])
      await lift()
    },
    /** Lets go at rest, so that nothing coasts. */
    async drag(from, to) {
      await hold([from, to])
      await page.waitForTimeout(300)
      await lift()
    },
    /** Two fingers above and below the point, from one distance apart to another. */
    async pinch([x, y], from, to) {
      const finger = side => [from, to].map(apart => [x, y + (side * apart) / 2])
      await hold(finger(-1), finger(1))
      await lift()
    },
    tap,
    doubleTap: point => tap(point, point),
  }
}
