import * as L from 'leaflet'
import 'leaflet/dist/leaflet.css'
import { useEffect, useRef } from 'react'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useAbout } from '@/hooks/network/use-about'
import { useTranslation } from '@/i18n'
import { useColors } from '@/theme'
import type { PinMapProps } from '../props'
import { element, icon } from './elements'
import outline from './korea-outline.json'
import { addPlaceNames } from './place-names'
import { ZoomButtons } from './ZoomButtons'

export function LeafletMap({ lat, lng, name, still }: PinMapProps) {
  const { t, language } = useTranslation()
  const colors = useColors()
  const regions = useAtlas().list.items
  const tiles = useAbout()?.mapTiles
  const frame = useRef<HTMLDivElement>(null)
  const drawn = useRef<L.Map>(null)

  useEffect(() => {
    if (!frame.current) return
    const map = L.map(frame.current, {
      center: [lat, lng],
      zoom: tiles ? 15 : 9,
      minZoom: 6,
      maxZoom: tiles ? 18 : 11,
      keyboard: !still,
      // Its own buttons are too small for a thumb.
      zoomControl: false,
    })
    drawn.current = map
    const credit = map.attributionControl.setPrefix(false).getContainer()
    if (credit)
      Object.assign(credit.style, { color: colors.textSecondary, background: colors.card })
    if (tiles) {
      L.tileLayer(tiles.url, { attribution: element(tiles.attribution).outerHTML }).addTo(map)
    } else {
      const land = { color: colors.outline, weight: 1, fillColor: colors.card, fillOpacity: 1 }
      L.polygon(outline as L.LatLngTuple[][][], {
        ...land,
        interactive: false,
        attribution: 'Natural Earth',
      }).addTo(map)
      addPlaceNames(map, { regions, pin: { lat, lng }, language, color: colors.textSecondary })
    }
    const pin = element('', {
      width: '24px',
      height: '24px',
      border: `3px solid ${colors.onScrim}`,
      borderRadius: '50% 50% 50% 0',
      transform: 'rotate(-45deg)',
      background: colors.brand,
      boxShadow: `0 0 4px ${colors.scrim}`,
    })
    const marker = L.marker([lat, lng], {
      icon: icon(pin, { iconSize: [30, 30], iconAnchor: [15, 36] }),
      title: name,
      interactive: !still,
      keyboard: false,
      zIndexOffset: 1000,
    }).addTo(map)
    if (!still) {
      marker.bindTooltip(element(name), { permanent: true, direction: 'top', offset: [0, -38] })
      L.control.scale({ position: 'topright', imperial: false }).addTo(map)
    }
    // Leaflet notices only the window's size, and a list sizes its header late.
    const resizes = new ResizeObserver(() => map.invalidateSize())
    resizes.observe(frame.current)
    return () => {
      resizes.disconnect()
      map.remove()
    }
  }, [lat, lng, name, still, tiles, regions, colors, language])

  return (
    <>
      <div
        ref={frame}
        role="group"
        aria-label={t('shelter.map.of', { name })}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: colors.water,
          fontSize: 12,
        }}
      />
      {!still && <ZoomButtons onZoom={by => drawn.current?.zoomIn(by)} />}
    </>
  )
}
