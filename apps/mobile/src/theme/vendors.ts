const kakao = { fill: '#FEE500', stroke: '#FEE500', ink: 'rgba(0, 0, 0, 0.85)' }

/** The colours that each vendor's guidelines set for its sign-in button. */
export const vendorColors = {
  kakao: { light: kakao, dark: kakao },
  google: {
    light: { fill: '#FFFFFF', stroke: '#747775', ink: '#1F1F1F' },
    dark: { fill: '#131314', stroke: '#8E918F', ink: '#E3E3E3' },
  },
  apple: {
    light: { fill: '#000000', stroke: '#000000', ink: '#FFFFFF' },
    dark: { fill: '#FFFFFF', stroke: '#FFFFFF', ink: '#000000' },
  },
}
