import type { SocialProvider } from '@adoption/shared'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { radius, spacing, useScheme } from '@/theme'
import { vendorColors } from '@/theme/vendors'
import { VendorMark } from './VendorMark'

interface Props extends TappableProps {
  readonly provider: SocialProvider
  readonly busy: boolean
}

/** A sign-in button with its vendor's colours, mark and words. */
export function VendorButton({ provider, busy, ...props }: Props) {
  const { t } = useTranslation()
  const { fill, stroke, ink } = vendorColors[provider][useScheme()]
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: fill, borderColor: stroke }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <VendorMark provider={provider} ink={ink} />
      )}
      <Text variant="bodyStrong" style={[styles.label, { color: ink }]}>
        {t(`account.social.${provider}`)}
      </Text>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
})
