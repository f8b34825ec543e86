export interface PinMapProps {
  readonly lat: number
  readonly lng: number
  readonly name: string
  readonly address: string
}
