import { eye, HEADS, type Mood } from './heads'
import type { Look } from './look'
import {
  bothSides,
  box,
  circle,
  ellipse,
  fleece,
  layers,
  line,
  mix,
  moved,
  painted,
  PINK,
  repeat,
  shade,
  shape,
  WHITE,
} from './shapes'

// Every pose rests on the origin, and rises some 640 units above it.

type Pose = (look: Look, head: string) => string

const shadow = (width: number) => ellipse(0, 0, width, 30, '#3a2a20', 0.13)

function paw(x: number, y: number, { light, mask }: Look) {
  const colour = mask ?? light
  const toes = line(`M${x - 14} ${y + 8} v16 M${x + 14} ${y + 8} v16`, shade(colour, 0.3), 5)
  return ellipse(x, y + 2, 49, 30, shade(colour)) + ellipse(x, y - 1, 47, 28, colour) + toes
}

/** Grows from the origin, up and to the right. */
function tail({ species, coat, light, ears, stripes, mask, patches }: Look) {
  const colour = mask ?? patches.at(-1) ?? shade(coat, 0.08)
  if (species === 'rabbit') return fleece(44, -6, 30, 30, light)
  if (ears === 'woolly')
    return line('M0 0 Q70 -10 86 -90', colour, 28) + fleece(88, -112, 30, 30, coat)
  if (species === 'cat') {
    const curve = 'M0 10 C110 20 130 -50 104 -116 C86 -166 104 -214 146 -214'
    const rings =
      stripes && line(curve, stripes, 46).replace('"round"', '"butt" stroke-dasharray="16 34"')
    return layers(line(curve, colour, 46), rings)
  }
  if (ears === 'upright')
    return line('M0 0 C110 0 140 -130 72 -140 C36 -142 30 -96 60 -88', colour, 56)
  return shape(
    'M-10 30 C110 30 160 -80 128 -176 C120 -196 104 -190 100 -170 C90 -90 56 -46 -10 -40Z',
    colour
  )
}

function collar({ collar: colour, species }: Look) {
  if (!colour) return ''
  const band = line('M-104 122 Q0 196 104 122', colour, 26)
  if (species === 'cat')
    return band + circle(0, 178, 19, '#f6c84c') + line('M0 182 v12', '#b8862b', 4)
  const dots = repeat(3, index => circle(index * 36 - 36, 186 + (index % 2) * 24, 7, WHITE, 0.85))
  return (
    shape('M-112 122 H112 Q70 204 8 246 Q0 250 -8 246 Q-70 204 -112 122Z', colour) + band + dots
  )
}

const portrait: Pose = (look, head) => {
  const { coat, light, patches, stripes, ears } = look
  const torso =
    'M-92 -330 H92 C140 -240 158 -120 140 -40 Q130 -4 80 -4 H-80 Q-130 -4 -140 -40 C-158 -120 -140 -240 -92 -330Z'
  const markings = layers(
    patches[0] && ellipse(-140, -170, 76, 84, patches[0]),
    patches[1] && ellipse(150, -130, 66, 76, patches[1]),
    ellipse(0, -220, 76, 130, light),
    stripes && bothSides(line('M150 -216 l-46 14 M160 -166 l-50 10', stripes, 15)),
    ellipse(0, -292, 130, 56, '#5a3420', 0.1)
  )
  const leg = line('M56 -140 V-34', coat, 72) + line('M94 -128 Q96 -80 90 -40', shade(coat), 6)
  return layers(
    bothSides(
      (ears === 'woolly'
        ? fleece(126, -84, 58, 62, shade(coat, 0.08))
        : ellipse(128, -84, 72, 84, shade(coat, 0.08))) + paw(164, -24, look)
    ),
    painted('torso', torso, coat, markings),
    shape('M-20 -4 V-96 Q0 -128 20 -96 V-4Z', shade(coat, 0.22)),
    bothSides(leg + paw(58, -18, look)),
    moved('translate(0 -400)', collar(look) + head)
  )
}

const sitting: Pose = (look, head) =>
  shadow(270) + moved('translate(150 -62)', tail(look)) + portrait(look, head)

const lying: Pose = (look, head) => {
  const { coat, light, patches, stripes } = look
  const torso = 'M-200 -4 C-250 -120 -170 -250 -20 -250 C130 -262 270 -230 280 -90 Q284 -4 210 -4Z'
  const markings = layers(
    patches[0] && ellipse(190, -220, 96, 84, patches[0]),
    patches[1] && ellipse(70, -60, 70, 60, patches[1]),
    stripes &&
      line('M96 -260 q14 40 4 76 M152 -254 q14 36 2 70 M208 -232 q8 28 -4 52', stripes, 17),
    ellipse(-100, -60, 96, 96, light),
    ellipse(-100, -130, 140, 60, '#5a3420', 0.1)
  )
  return layers(
    shadow(350),
    moved('translate(250 -70)', tail(look)),
    painted('torso', torso, coat, markings),
    line('M120 -44 C106 -120 170 -160 226 -134', shade(coat), 7),
    paw(140, -22, look),
    moved('translate(-100 -250)', collar(look) + head),
    moved('translate(-100 0)', bothSides(paw(92, -20, look)))
  )
}

const inBox: Pose = (look, head) => {
  const card = '#dfb07a'
  return layers(
    shadow(300),
    shape('M-230 -220 L-190 -280 H190 L230 -220Z', shade(card, 0.4)),
    bothSides(shape('M230 -220 L190 -280 L290 -326 L336 -262Z', mix(card, WHITE, 0.2))),
    ellipse(0, -220, 130, 110, shade(look.coat, 0.08)),
    moved('translate(0 -374)', head),
    box(-230, -222, 460, 226, card, 10),
    box(-230, -222, 460, 22, shade(card), 6),
    shape('M0 -56 C-90 -112 -36 -172 0 -128 C36 -172 90 -112 0 -56Z', '#e8705c'),
    bothSides(paw(112, -218, look))
  )
}

const POSES = { sitting, portrait, lying, inBox }
export type PoseName = keyof typeof POSES

function bird(look: Look, mood: Mood, tilt: number) {
  const { coat, light } = look
  const face = '#fde07a'
  const head = layers(
    line('M0 -110 q-4 -50 -36 -66 M8 -110 q10 -50 40 -76', face, 22),
    ellipse(0, 0, 136, 128, face),
    bothSides(circle(92, 42, 24, PINK, 0.8)),
    eye(-62, -8, look, mood) + eye(62, -8, look, mood),
    shape('M-30 22 Q0 -6 30 22 Q24 62 0 82 Q-24 62 -30 22Z', '#ef8f45')
  )
  return layers(
    shadow(200),
    shape('M40 -180 L236 -50 Q240 -14 196 -22 L-10 -110Z', shade(coat, 0.25)),
    line('M-200 -78 H200 M0 -78 V-8 M-80 -6 H80', '#a9774c', 24),
    bothSides(moved('rotate(-12 130 -270)', ellipse(132, -250, 50, 122, shade(coat, 0.18)))),
    ellipse(0, -260, 146, 168, coat),
    ellipse(0, -226, 92, 112, light),
    bothSides(line('M36 -98 v24 M56 -100 v26', '#ef8f45', 15)),
    moved(`translate(0 -420) rotate(${tilt})`, head)
  )
}

export function drawAnimal(look: Look, pose: PoseName, mood: Mood, tilt: number) {
  if (look.species === 'bird') return moved('scale(0.94)', bird(look, mood, tilt))
  const head = HEADS[look.species](look, mood)
  return POSES[pose](look, moved(`rotate(${tilt}) scale(${look.isInfant ? 1.1 : 1})`, head))
}
