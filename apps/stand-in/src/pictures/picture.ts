import { createRandom } from '../country/random'
import type { AnimalRow } from '../provider/rows'

export function drawPicture(animal: AnimalRow, position: number) {
  const hue = createRandom(`${animal.desertionNo} ${position}`).int(0, 359)
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="hsl(${hue},50%,85%)"/>
    <circle cx="600" cy="450" r="220" fill="#c98f5a"/></svg>`
}
