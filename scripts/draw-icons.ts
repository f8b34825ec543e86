import sharp from 'sharp'
import { palettes } from '../apps/mobile/src/theme/palettes'

const { light, dark } = palettes

/** A paw whose pad is a heart, about 100 wide around the origin. */
const paw = `
  <ellipse rx="10" ry="13.5" transform="translate(-38.5 -5) rotate(-28)"/>
  <ellipse rx="11" ry="15.5" transform="translate(-14.5 -30) rotate(-10)"/>
  <ellipse rx="11" ry="15.5" transform="translate(14.5 -30) rotate(10)"/>
  <ellipse rx="10" ry="13.5" transform="translate(38.5 -5) rotate(28)"/>
  <path d="M0 7C3 0 8-3 13-3C21-3 26 3 26 11C26 25 12 37 3 44Q0 46-3 44C-12 37-26 25-26 11C-26 3-21-3-13-3C-8-3-3 0 0 7Z"/>`

// `scale` is the share of the canvas that the paw takes. Android crops an adaptive icon to 61%.
const icons = [
  { name: 'icon', size: 1024, scale: 0.62, fill: light.page, ground: light.brand },
  { name: 'favicon', size: 96, scale: 0.95, fill: light.brand },
  { name: 'adaptive-icon', size: 1024, scale: 0.44, fill: light.page },
  { name: 'notification-icon', size: 96, scale: 0.9, fill: 'white' },
  { name: 'splash', size: 512, scale: 0.95, fill: light.brand },
  { name: 'splash-dark', size: 512, scale: 0.95, fill: dark.brand },
]

for (const { name, size, scale, fill, ground } of icons) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <g fill="${fill}" transform="scale(${scale})">${paw}</g>
    </svg>`
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(`apps/mobile/assets/${name}.png`)
}
