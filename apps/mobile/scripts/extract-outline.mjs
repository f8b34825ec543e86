// Rewrites the web map's outline from Natural Earth's public-domain data. Coarser files omit Dokdo.
import { writeFileSync } from 'node:fs'
import { feature } from 'topojson-client'
import world from 'world-atlas/countries-10m.json' with { type: 'json' }

const round = degrees => Math.round(degrees * 1000) / 1000

const polygons = feature(world, world.objects.countries)
  .features.filter(({ properties }) => properties.name.endsWith(' Korea'))
  .flatMap(({ geometry }) => geometry.coordinates)
  .map(rings => rings.map(ring => ring.map(([lng, lat]) => [round(lat), round(lng)])))

writeFileSync(
  new URL('../src/components/shelter/map/web/korea-outline.json', import.meta.url),
  JSON.stringify(polygons)
)
