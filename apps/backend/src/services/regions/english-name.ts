import { PROVINCES } from '@adoption/shared/places'
import { romanize } from 'es-hangul'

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
    // The library sounds an n before 양, as in compound words. Place names have none.
    .replace(/(?<=n|m|ng)nyang/, 'yang')
    .replace('llyang', 'ryang')
  return stem.charAt(0).toUpperCase() + stem.slice(1) + (suffix ?? '')
}
