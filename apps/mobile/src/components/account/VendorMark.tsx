import type { SocialProvider } from '@adoption/shared'
import Svg, { G, Path } from 'react-native-svg'

const drawings = {
  kakao: <Path fill="#000000" d="M5.8 17.7A11.5 9.1 0 1 1 10.2 19l-4.9 3.4q-.9.5-.7-.5z" />,
  google: (
    <G fill="none" strokeWidth={4.6}>
      <Path stroke="#EA4335" d="M18.5 4.8A9.7 9.7 0 0 0 3.3 7.7" />
      <Path stroke="#FBBC05" d="M3.35 7.6a9.7 9.7 0 0 0 0 8.8" />
      <Path stroke="#34A853" d="M3.3 16.3a9.7 9.7 0 0 0 14.8 3.25" />
      <Path stroke="#4285F4" d="M18 19.6a9.7 9.7 0 0 0 3.7-7.6M12 12.1h12" />
    </G>
  ),
  apple: (
    <Path d="M12.3 6.8C11 6.8 9.8 5.8 8.1 5.8 5 5.8 2.2 8.4 2.2 13c0 5.3 3.6 11 6.2 11 1.5 0 2.2-1 4-1s2.3 1 3.9 1c2.5 0 4.7-4.1 5.5-6.4-3.9-1.7-4.3-7-.6-9.4-1.2-1.7-3-2.4-4.6-2.4-1.8 0-3.2 1-4.3 1zM12 5.5C11.8 2.8 14.1.2 16.8 0c.3 2.8-2 5.6-4.8 5.5z" />
  ),
}

interface Props {
  readonly provider: SocialProvider
  /** For a mark that has no colours of its own. */
  readonly ink: string
}

export function VendorMark({ provider, ink }: Props) {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24" fill={ink} style={rigid}>
      {drawings[provider]}
    </Svg>
  )
}

const rigid = { flexShrink: 0 }
