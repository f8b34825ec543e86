export interface PinMapProps {
  readonly lat: number
  readonly lng: number
  readonly name: string
  readonly address: string
  /** A picture, which neither pans nor zooms. */
  readonly still?: boolean
}
