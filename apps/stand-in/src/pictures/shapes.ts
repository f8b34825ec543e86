export const INK = '#33272a'
export const WHITE = '#fffdf8'
export const PINK = '#f2a5a0'

export const ellipse = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`

export const circle = (x: number, y: number, radius: number, fill: string, opacity = 1) =>
  ellipse(x, y, radius, radius, fill, opacity)

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`

/** Parts that a condition leaves out are skipped. */
export const layers = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('')

export const moved = (transform: string, drawing: string) =>
  `<g transform="${transform}">${drawing}</g>`

export const flipped = (drawing: string) => moved('scale(-1 1)', drawing)

export const bothSides = (drawing: string) => drawing + flipped(drawing)

/** Fills an outline and paints markings on it that stop at its edge. */
export const painted = (id: string, outline: string, fill: string, markings: string) =>
  `<clipPath id="${id}"><path d="${outline}"/></clipPath>${shape(outline, fill)}<g clip-path="url(#${id})">${markings}</g>`

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')

/** An ellipse with a woolly edge. */
export function fleece(x: number, y: number, rx: number, ry: number, fill: string) {
  const tufts = Math.round((rx + ry) / 20) + 4
  const size = ((rx + ry) * 2.1) / tufts
  const tuft = (index: number) => {
    const angle = (index / tufts) * 2 * Math.PI
    return circle(x + rx * Math.sin(angle), y - ry * Math.cos(angle), size, fill)
  }
  return ellipse(x, y, rx, ry, fill) + repeat(tufts, tuft)
}

const channels = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')]

export function mix(from: string, to: string, share: number) {
  const target = channels(to)
  const mixed = channels(from).map((value, index) => value + ((target[index] ?? 0) - value) * share)
  return `#${Buffer.from(mixed).toString('hex')}`
}

export const shade = (colour: string, depth = 0.14) => mix(colour, '#5a3420', depth)

export const isDark = (colour: string) => channels(colour).every(value => value < 110)
