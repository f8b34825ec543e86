import { createRandom } from '../country/random'
import type { AnimalRow } from '../format/rows'
import type { Mood } from './heads'
import { lookOf } from './look'
import { drawAnimal, type PoseName } from './poses'
import { drawScene, HEIGHT, WIDTH } from './scenes'
import { flipped, moved } from './shapes'

interface Shot {
  pose: PoseName
  /** Where in the picture the animal rests. */
  ground: number
  scale: number
  mood?: Mood
}

const SHOTS: Shot[] = [
  { pose: 'sitting', ground: 785, scale: 1.04 },
  { pose: 'lying', ground: 775, scale: 1.16 },
  { pose: 'portrait', ground: 1130, scale: 1.56 },
  { pose: 'inBox', ground: 790, scale: 1.08 },
  { pose: 'lying', ground: 775, scale: 1.12, mood: 'asleep' },
]

const WIDE = `width="${WIDTH}" height="${HEIGHT}"`
/** As in a real upright photo, the head is in the top half, where a centre crop would cut it. */
const UPRIGHT = `width="${HEIGHT}" height="${WIDTH}" viewBox="195 60 810 1080"`

/** An SVG of the animal as its record describes it. Each position has its own pose and scene. */
export function drawPicture(animal: AnimalRow, position: number, upright = false) {
  const look = lookOf(animal)
  const random = createRandom(`picture ${animal.desertionNo} ${position}`)
  // The first picture is the one on the card, so the animal is awake in it.
  const series = createRandom(`series ${animal.desertionNo}`)
  const opening = series.int(0, SHOTS.length - 2)
  const shot = SHOTS[(opening + position) % SHOTS.length] ?? random.pick(SHOTS)
  const mood = shot.mood ?? (random.chance(look.species === 'dog' ? 0.65 : 0.25) ? 'happy' : 'calm')
  const scale = shot.scale * (look.species === 'rabbit' ? 0.96 : 1)

  const scene = drawScene(series.int(0, 99) + position, random)
  const subject = drawAnimal(look, shot.pose, mood, random.int(-10, 10))
  const facing = random.chance(0.5) ? flipped(subject) : subject
  const placed = moved(`translate(${WIDTH / 2} ${shot.ground}) scale(${scale})`, facing)
  return `<svg xmlns="http://www.w3.org/2000/svg" ${upright ? UPRIGHT : WIDE}>${scene}${placed}</svg>`
}
