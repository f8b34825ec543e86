import type { Random } from '../country/random'
import {
  box,
  circle,
  ellipse,
  layers,
  line,
  mix,
  moved,
  repeat,
  shade,
  shape,
  WHITE,
} from './shapes'

export const WIDTH = 1200
export const HEIGHT = 900
/** An upright picture shows more of the floor. */
const FLOOR_DEPTH = 600

// Deep enough that a white coat stands out, and light enough for a black one.
const TINTS = ['#f6c9b0', '#bfe0d2', '#bcd7ee', '#f5dc9c', '#d8cbec', '#f4c4c8', '#cfe2b4']
const LEAF = '#6fae84'
const GRASS = '#92c58c'

type Scene = (tint: string, random: Random) => string

const backdrop = (colour: string) => box(0, 0, WIDTH, HEIGHT, colour)
const floor = (colour: string) => box(0, 660, WIDTH, FLOOR_DEPTH, colour)

const plant = (pot: string) =>
  repeat(5, index => {
    const colour = index % 2 ? mix(LEAF, WHITE, 0.25) : LEAF
    return moved(`rotate(${index * 24 - 48} 0 -80)`, ellipse(0, -190, 24, 92, colour))
  }) + shape('M-60 -104 H60 L46 -10 Q44 0 34 0 H-34 Q-44 0 -46 -10Z', pot)

const cloud = (x: number, y: number) =>
  moved(
    `translate(${x} ${y})`,
    box(-100, 0, 210, 56, WHITE, 28) + circle(-26, 4, 44, WHITE) + circle(36, 12, 34, WHITE)
  )

const flower = (x: number, y: number, colour: string) =>
  moved(
    `translate(${x} ${y})`,
    line('M0 0 v44', LEAF, 6) +
      repeat(5, index => moved(`rotate(${index * 72})`, circle(0, -14, 11, colour))) +
      circle(0, 0, 8, '#f3bd45')
  )

const room: Scene = (tint, random) =>
  layers(
    backdrop(tint),
    box(86, 150, 240, 290, WHITE, 20),
    box(102, 166, 208, 258, '#d6ecf7', 10),
    circle(256, 230, 30, '#fbe08a'),
    line('M206 166 V424 M102 296 H310', WHITE, 12),
    floor('#e6c6a0'),
    box(0, 644, WIDTH, 20, mix(tint, WHITE, 0.6)),
    ellipse(600, 780, 440, 76, mix(random.pick(TINTS), '#a0605a', 0.2)),
    moved('translate(1050 700)', plant('#d9826a'))
  )

const meadow: Scene = (_tint, random) =>
  layers(
    backdrop(random.pick(['#b4dcf0', '#bfe6e6', '#fbd9bd'])),
    circle(1010, 190, 72, '#fde596'),
    cloud(random.int(150, 240), random.int(150, 260)),
    cloud(random.int(960, 1090), 330),
    ellipse(190, 720, 520, 210, '#b4d9a6'),
    ellipse(1060, 740, 560, 190, '#a5d09c'),
    ellipse(600, 900, 1000, 240, GRASS),
    box(0, HEIGHT, WIDTH, FLOOR_DEPTH, GRASS),
    [90, 200, 1010, 1120]
      .map(x => flower(x, random.int(690, 790), random.pick([WHITE, '#f7b3b8'])))
      .join('')
  )

const party: Scene = (tint, random) =>
  layers(
    backdrop(tint),
    repeat(8, index => box(index * 160 + 10, 0, 64, 660, mix(tint, WHITE, 0.2))),
    line('M0 90 Q600 270 1200 90', WHITE, 5),
    repeat(10, index => {
      const along = (index + 0.5) / 10
      const place = `translate(${along * WIDTH} ${90 + 360 * along * (1 - along)}) rotate(${17 - 34 * along})`
      return moved(
        place,
        shape('M-36 0 H36 L0 72Z', random.pick([WHITE, '#ef8a74', '#6db7b0', '#f3c45c']))
      )
    }),
    floor(shade(tint, 0.12)),
    circle(160, 750, 48, '#ef8a74'),
    line('M120 728 Q166 736 186 788', WHITE, 8)
  )

const studio: Scene = (tint, random) =>
  layers(
    backdrop(tint),
    circle(600, 470, 390, mix(tint, WHITE, 0.3)),
    repeat(6, index => {
      const [x, y] = [(index % 2 ? 1090 : 110) + random.int(-50, 50), 130 + index * 86]
      const toes = repeat(4, toe =>
        moved(`rotate(${toe * 38 - 57})`, ellipse(0, -36, 9, 12, mix(tint, WHITE, 0.5)))
      )
      return moved(
        `translate(${x} ${y}) rotate(${random.int(-35, 35)})`,
        ellipse(0, 0, 23, 19, mix(tint, WHITE, 0.5)) + toes
      )
    }),
    floor(shade(tint, 0.09))
  )

const SCENES = [room, meadow, studio, party]

/** Consecutive numbers give different scenes. */
export const drawScene = (number: number, random: Random) =>
  (SCENES[number % SCENES.length] ?? room)(random.pick(TINTS), random)
