import { onDemand } from '@/components/ui/on-demand'

// Leaflet and the coastline weigh more than Detail, which should not wait for them.
export const PinMap = onDemand(async () => (await import('./web/LeafletMap')).LeafletMap)
