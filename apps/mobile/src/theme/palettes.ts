const light = {
  page: '#FFF9F0',
  card: '#FFFFFF',
  border: '#E5E5E5',
  /** The outline of a control, which needs a contrast of 3. */
  outline: '#8A8F98',
  /** Skeletons, empty photo frames and quiet badges. */
  muted: '#F3EEE6',
  text: '#1F2933',
  textSecondary: '#626975',
  brand: '#FF715B',
  onBrand: '#1F2933',
  brandText: '#B93A26',
  brandTint: '#FFE9E2',
  highlight: '#FFD580',
  onHighlight: '#1F2933',
  danger: '#C62828',
  success: '#1B6B3A',
  successTint: '#E3F4E8',
  water: '#DCEBF5',
  /** Laid over photos and behind sheets. */
  scrim: 'rgba(13, 17, 23, 0.62)',
  onScrim: '#FFFFFF',
}

export type Palette = typeof light
export type ColorName = keyof Palette

const dark: Palette = {
  ...light,
  page: '#0D1117',
  card: '#161B22',
  border: '#30363D',
  outline: '#6E7681',
  muted: '#1F252D',
  text: '#F0F6FC',
  textSecondary: '#8B949E',
  brand: '#E89D5C',
  onBrand: '#0D1117',
  brandText: '#E89D5C',
  brandTint: '#2E251D',
  onHighlight: '#0D1117',
  danger: '#F85149',
  success: '#56D364',
  successTint: '#14291C',
  water: '#0B1A29',
  scrim: 'rgba(0, 0, 0, 0.66)',
}

export const palettes = { light, dark }
