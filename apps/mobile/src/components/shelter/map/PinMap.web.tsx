import * as L from 'leaflet'
import 'leaflet/dist/leaflet.css'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useAbout } from '@/hooks/network/use-about'
import { useLanguage } from '@/i18n'
import { useColors } from '@/theme'
import { cities } from './cities'
import outline from './korea-outline.json'
import type { PinMapProps } from './props'
import { ZoomButtons } from './ZoomButtons'

export const canDrawMap = () => true

/** Leaflet takes strings as HTML, so text goes to it inside an element. */
function element(text: string, style: Partial<CSSStyleDeclaration> = {}) {
  const node = document.createElement('div')
  node.textContent = text
  Object.assign(node.style, style)
  return node
}

const icon = (html: HTMLElement, options: L.DivIconOptions) =>
  L.divIcon({ html, className: '', ...options })

export function PinMap({ lat, lng, name }: PinMapProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const language = useLanguage()
  const tiles = useAbout()?.mapTiles
  const frame = useRef<HTMLDivElement>(null)
  const drawn = useRef<L.Map>(null)

  useEffect(() => {
    if (!frame.current) return
    const map = L.map(frame.current, {
      center: [lat, lng],
      zoom: tiles ? 15 : 7,
      minZoom: 6,
      maxZoom: tiles ? 18 : 10,
      // Its own buttons are too small for a thumb.
      zoomControl: false,
    })
    drawn.current = map
    map.attributionControl.setPrefix(false)
    if (tiles) {
      L.tileLayer(tiles.url, { attribution: element(tiles.attribution).outerHTML }).addTo(map)
    } else {
      const land = { color: colors.outline, weight: 1, fillColor: colors.card, fillOpacity: 1 }
      L.polygon(outline as L.LatLngTuple[][][], {
        ...land,
        interactive: false,
        attribution: 'Natural Earth',
      }).addTo(map)
      for (const city of cities) {
        const label = element(city[language], { color: colors.textSecondary, textAlign: 'center' })
        L.marker(city, {
          icon: icon(label, { iconSize: [80, 18] }),
          interactive: false,
          keyboard: false,
        }).addTo(map)
      }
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
    L.marker([lat, lng], {
      icon: icon(pin, { iconSize: [30, 30], iconAnchor: [15, 36] }),
      title: name,
      keyboard: false,
      zIndexOffset: 1000,
    })
      .bindTooltip(element(name), { permanent: true, direction: 'top', offset: [0, -38] })
      .addTo(map)
    return () => void map.remove()
  }, [lat, lng, name, tiles, colors, language])

  return (
    <>
      <div
        ref={frame}
        role="group"
        aria-label={t('detail.mapOf', { name })}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.water }}
      />
      <ZoomButtons onZoom={by => drawn.current?.zoomIn(by)} />
    </>
  )
}
