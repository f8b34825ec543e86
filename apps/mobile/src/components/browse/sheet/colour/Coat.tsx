import type { Colour } from '@adoption/shared'
import { memo } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

const [WHITE, GINGER, BLACK] = ['#FFFFFF', '#E39A45', '#26221F']

const LEFT_PATCH = 'M0 0h22c2 9-3 12-8 15S6 25 0 24z'
const RIGHT_PATCH = 'M40 14c-9 0-10 7-14 11s-9 8-7 15h21z'
const STRIPES = [4, 14, 24, 34].map(y => `M0 ${y}q20-9 40 0q-20-1-40 4z`).join('')
const spot = (x: number, y: number, r: number) => `M${x} ${y - r}a${r} ${r} 0 1 0 .1 0z`
const SPOTS = spot(12, 12, 5) + spot(29, 15, 4) + spot(19, 28, 5) + spot(33, 29, 3) + spot(5, 25, 3)

/** A ground colour, and the markings on it. Fur is the same in both schemes. */
const COATS: Record<Colour, [ground: string, ...markings: [path: string, fill: string][]]> = {
  white: [WHITE],
  cream: ['#F3E2BF'],
  ginger: [GINGER],
  brown: ['#80522F'],
  black: [BLACK],
  grey: ['#9A9DA3'],
  tabby: ['#B39B7A', [STRIPES, '#4A3B2C']],
  calico: [WHITE, [LEFT_PATCH, GINGER], [RIGHT_PATCH, BLACK]],
  tortoiseshell: [BLACK, [LEFT_PATCH, '#80522F'], [SPOTS, '#C27A33']],
  spotted: [WHITE, [SPOTS, BLACK]],
}

/** Fills its parent with a sample of fur. */
export const Coat = memo(function Coat({ colour }: { readonly colour: Colour }) {
  const [ground, ...markings] = COATS[colour]
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 40 40">
      <Rect width={40} height={40} fill={ground} />
      {markings.map(([path, fill]) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  )
})
