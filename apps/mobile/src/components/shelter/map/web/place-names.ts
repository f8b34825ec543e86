import { distanceKm, regionName, type Language, type Point, type Region } from '@adoption/shared'
import * as L from 'leaflet'
import { element, icon } from './elements'

const DISTRICTS_FROM_ZOOM = 8
const LINE_PX = 18
const LETTER_PX = { en: 7, ko: 13 }

interface Options {
  regions: Region[]
  pin: Point
  language: Language
  color: string
}

/** A metropolis or Jeju is a landmark at any scale, unlike the centre of a wide province. */
const isLandmark = ({ level, name }: Region, zoom: number) =>
  zoom < DISTRICTS_FROM_ZOOM ? level === 'province' : level === 'district' || /^제주|시$/.test(name)

/** Writes as many names as fit at each zoom: provinces first, then the districts nearest the pin. */
export function addPlaceNames(map: L.Map, { regions, pin, language, color }: Options) {
  const layer = L.layerGroup([], { attribution: 'Statistics Korea' }).addTo(map)
  const places = regions
    .flatMap(region => (region.centre ? { region, centre: region.centre } : []))
    .map(place => ({ ...place, isProvince: place.region.level === 'province' }))
    .sort((a, b) => distanceKm(pin, a.centre) - distanceKm(pin, b.centre))
    .sort((a, b) => Number(b.isProvince) - Number(a.isProvince))

  function write() {
    layer.clearLayers()
    const tip = map.project(pin)
    const pinBox = L.bounds(tip.subtract([14, 36]), tip.add([14, 0]))
    const taken: L.Bounds[] = []
    for (const { region, centre, isProvince } of places) {
      const name = regionName(region, language)
      const half = L.point(name.length * LETTER_PX[language], LINE_PX).divideBy(2)
      const boxAt = (middle: L.Point) => L.bounds(middle.subtract(half), middle.add(half))
      const middle = map.project(centre)
      // The name that matters most is the one that the pin would cover, so it moves below.
      if (boxAt(middle).overlaps(pinBox)) middle.y = tip.y + half.y
      const box = boxAt(middle)
      if (!isLandmark(region, map.getZoom()) || taken.some(other => other.overlaps(box))) continue
      taken.push(box)
      const fontWeight = isProvince ? '700' : '400'
      const label = element(name, { color, fontWeight, textAlign: 'center', whiteSpace: 'nowrap' })
      label.ariaHidden = 'true'
      L.marker(map.unproject(box.getCenter()), {
        icon: icon(label, { iconSize: box.getSize() }),
        interactive: false,
        keyboard: false,
      }).addTo(layer)
    }
  }

  write()
  map.on('zoomend', write)
}
