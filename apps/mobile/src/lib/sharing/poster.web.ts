// The server draws a shared animal's photo and title over the page, where Detail will have them.

const PHOTO_WAIT_MS = 1500
const SCREEN_WAIT_MS = 5000

const remove = () => document.getElementById('poster')?.remove()

/** Neither fading in, nor on a card of the list behind Detail. */
function isInFullView(image: HTMLImageElement) {
  const { opacity, visibility } = getComputedStyle(image)
  return image.complete && opacity === '1' && visibility === 'visible'
}

/** Whether the poster has a photo that the app has not drawn yet. */
function isAhead() {
  const photo = document.querySelector<HTMLImageElement>('#poster img')
  if (!photo?.naturalWidth) return false
  const drawn = Array.from(document.querySelectorAll<HTMLImageElement>('#root img'))
  return !drawn.some(image => image.src === photo.src && isInFullView(image))
}

/** Takes the poster away as soon as the same photo lies under it. */
export function removePosterSoon() {
  function check() {
    if (isAhead()) requestAnimationFrame(check)
    else remove()
  }
  setTimeout(remove, PHOTO_WAIT_MS)
  check()
}

/** If Detail never arrives, the poster must not hide what the app says instead. */
export function limitPoster() {
  setTimeout(remove, SCREEN_WAIT_MS)
}
