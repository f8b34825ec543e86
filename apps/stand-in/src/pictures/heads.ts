import type { Ears, Look } from './look'
import {
  bothSides,
  circle,
  ellipse,
  fleece,
  flipped,
  INK,
  isDark,
  layers,
  line,
  mix,
  moved,
  painted,
  PINK,
  shade,
  shape,
  WHITE,
} from './shapes'

// Every head is drawn about the origin, some 340 units wide.

export type Mood = 'calm' | 'happy' | 'asleep'

const lineColour = (ground: string) => (isDark(ground) ? '#1c1618' : INK)

export function eye(x: number, y: number, look: Look, mood: Mood) {
  const onDark = [look.coat, look.mask, ...look.patches].some(fur => fur && isDark(fur))
  if (mood === 'asleep') return line(`M${x - 22} ${y + 2} q22 22 44 0`, onDark ? '#1c1618' : INK, 8)
  const isCat = look.species === 'cat'
  return layers(
    isCat && ellipse(x, y, 31, 32, look.iris),
    !isCat && onDark && ellipse(x, y, 25, 27, '#b98a5e'),
    ellipse(x, y, isCat ? 22 : 20, isCat ? 26 : 23, '#241b1d'),
    circle(x - 7, y - 9, 8, '#ffffff'),
    circle(x + 8, y + 9, 3.5, '#ffffff', 0.8)
  )
}

const eyes = (x: number, y: number, look: Look, mood: Mood) =>
  eye(-x, y, look, mood) + eye(x, y, look, mood)

function markings({ patches: [first, second], hasBlaze, light }: Look) {
  return layers(
    first && moved('rotate(-14)', ellipse(118, -40, 104, 118, first)),
    second && ellipse(-128, -88, 104, 112, second),
    hasBlaze && shape('M0 -160 C22 -110 14 -30 62 40 L-62 40 C-14 -30 -22 -110 0 -160Z', light)
  )
}

const DOG_EARS: Record<Ears, (colour: string) => string> = {
  upright: colour =>
    shape('M40 -125 C70 -190 118 -238 142 -232 C170 -222 176 -120 152 -48Z', colour) +
    shape(
      'M82 -122 C98 -160 120 -190 133 -189 C146 -182 148 -128 138 -84Z',
      mix(colour, PINK, 0.7)
    ),
  folded: colour =>
    shape(
      'M62 -140 C110 -176 190 -150 212 -84 C222 -50 200 -12 180 -16 C150 -28 112 -90 62 -140Z',
      colour
    ),
  hanging: colour =>
    shape(
      'M84 -134 C160 -150 214 -60 218 30 C220 92 176 116 150 84 C122 48 140 -60 84 -134Z',
      colour
    ),
  woolly: colour => fleece(176, 22, 36, 76, colour),
}

function dogHead(look: Look, mood: Mood) {
  const { coat, light, ears, earColour, patches } = look
  const outline =
    'M0 -146 C100 -146 156 -84 166 8 C176 100 96 146 0 146 C-96 146 -176 100 -166 8 C-156 -84 -100 -146 0 -146Z'
  const pair = DOG_EARS[ears](earColour) + flipped(DOG_EARS[ears](patches[1] ?? earColour))
  const muzzle = light === coat ? shade(coat, 0.05) : light
  const cheeks = ears === 'upright' && bothSides(ellipse(92, 104, 100, 72, light))
  return layers(
    look.hasRuff && fleece(0, 8, 172, 136, shade(coat, 0.07)),
    ears === 'upright' && pair,
    ears === 'woolly' && fleece(0, -12, 142, 128, coat),
    painted('head', outline, coat, layers(markings(look), cheeks, ellipse(0, 76, 86, 68, muzzle))),
    ears !== 'upright' && pair,
    bothSides(ellipse(66, -60, 17, 11, light === coat ? shade(coat) : light, 0.9)),
    bothSides(ellipse(112, 44, 24, 15, PINK, isDark(coat) ? 0.25 : 0.5)),
    eyes(68, -10, look, mood),
    mood === 'happy' &&
      shape('M-40 90 Q-16 98 0 80 Q16 98 40 90 C34 134 -34 134 -40 90Z', '#6b3236') +
        shape('M-23 106 Q0 94 23 106 C30 160 -30 160 -23 106Z', '#f08686') +
        line('M0 108 v20', '#d96666', 4),
    bothSides(line('M0 58 V76 C8 98 42 98 52 76', lineColour(muzzle), 7)),
    shape('M0 22 C40 22 38 48 10 63 Q0 68 -10 63 C-38 48 -40 22 0 22Z', '#241b1d'),
    ellipse(-8, 33, 11, 5, '#ffffff', 0.35)
  )
}

function catEar(colour: string, ears: Ears) {
  if (ears === 'folded') {
    const stub = shape('M50 -122 L112 -164 Q150 -168 170 -130 L164 -44Z', colour)
    return stub + shape('M112 -164 Q150 -168 170 -130 L188 -84 Q140 -104 112 -164Z', shade(colour))
  }
  return (
    shape('M40 -122 C76 -170 128 -212 148 -204 C168 -194 176 -110 162 -40Z', colour) +
    shape('M84 -116 C102 -144 126 -166 138 -164 C148 -156 150 -112 144 -76Z', PINK)
  )
}

const whiskers = (colour: string) =>
  bothSides(line('M112 56 q56 -18 108 -12 M114 76 q54 -2 100 16', colour, 4))

const smallMouth = (ground: string, mood: Mood) =>
  layers(
    mood === 'happy' && ellipse(0, 86, 16, 19, '#e97c7c'),
    bothSides(line('M0 50 V64 C6 82 30 82 38 66', lineColour(ground), 6)),
    shape('M-18 34 Q0 26 18 34 Q20 42 4 54 Q0 57 -4 54 Q-20 42 -18 34Z', '#e58585')
  )

function catHead(look: Look, mood: Mood) {
  const { coat, light, stripes, mask, patches, ears } = look
  const outline =
    'M0 -134 C104 -134 168 -76 178 18 C186 98 104 136 0 136 C-104 136 -186 98 -178 18 C-168 -76 -104 -134 0 -134Z'
  const face = layers(
    markings(look),
    mask
      ? ellipse(0, 34, 122, 92, mix(coat, mask, 0.45)) + ellipse(0, 52, 70, 58, mask)
      : ellipse(0, 98, 92, 72, light),
    stripes &&
      bothSides(line('M0 -140 V-78 M42 -136 L34 -88 M184 -4 L140 4 M188 34 L150 32', stripes, 15))
  )
  return layers(
    catEar(mask ?? patches[0] ?? coat, ears),
    flipped(catEar(mask ?? patches[1] ?? coat, ears)),
    painted('head', outline, coat, face),
    bothSides(ellipse(108, 52, 24, 14, PINK, isDark(coat) ? 0.25 : 0.5)),
    eyes(76, -2, look, mood),
    smallMouth(light, mood),
    whiskers(isDark(coat) ? WHITE : shade(coat, 0.5))
  )
}

function rabbitHead(look: Look, mood: Mood) {
  const { coat, light, patches } = look
  const outline =
    'M0 -128 C84 -128 132 -60 152 26 C168 104 90 138 0 138 C-90 138 -168 104 -152 26 C-132 -60 -84 -128 0 -128Z'
  const ear = (tilt: number, colour: string) =>
    moved(
      `translate(52 -90) rotate(${tilt})`,
      ellipse(0, -84, 44, 112, colour) + ellipse(0, -88, 21, 80, PINK)
    )
  return layers(
    ear(mood === 'calm' ? 10 : 42, patches[0] ?? coat),
    flipped(ear(10, coat)),
    painted('head', outline, coat, markings(look) + ellipse(0, 88, 78, 66, light)),
    bothSides(ellipse(102, 52, 24, 15, PINK, 0.5)),
    eyes(70, 0, look, mood),
    smallMouth(light, 'calm'),
    whiskers(shade(coat, 0.4))
  )
}

export const HEADS = { dog: dogHead, cat: catHead, rabbit: rabbitHead }
