import { romanize } from 'es-hangul'
import { PROVINCES } from './provinces'

const SUFFIXES = new Map([
  ['시', '-si'],
  ['군', '-gun'],
  ['구', '-gu'],
  ['도', '-do'],
])

export function englishName(name: string) {
  const province = PROVINCES.get(name)
  if (province) return province.nameEn
  const suffix = SUFFIXES.get(name.slice(-1))
  const stem = romanize(suffix ? name.slice(0, -1) : name)
  return stem.charAt(0).toUpperCase() + stem.slice(1) + (suffix ?? '')
}
