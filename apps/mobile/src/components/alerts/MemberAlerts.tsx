import { MAX_SUBSCRIPTIONS, NO_FILTER } from '@adoption/shared'
import { useFocusEffect } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { useAlertSettings } from '@/hooks/alerts/use-alert-settings'
import type { AlertDraft } from '@/hooks/alerts/use-subscriptions'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { sections, showSection, useSection } from '@/store/alerts/section'
import { showToast } from '@/store/ui/toast'
import { spacing } from '@/theme'
import { AlertSettings } from './AlertSettings'
import { AlertSheet } from './AlertSheet'
import { Inbox } from './Inbox'

// Whoever comes back to the tab comes for its news.
const leaveSettingsOnBlur = () => () => useSection.setState({ section: 'inbox' })

export function MemberAlerts() {
  const { t } = useTranslation()
  const { section, visit } = useSection()
  const total = useAlertSettings().data?.subscriptions.length ?? 0
  const [draft, setDraft] = useState<AlertDraft>()
  useFocusEffect(leaveSettingsOnBlur)

  const add = {
    label: t('alerts.searches.new'),
    disabled: !useOnline(),
    onPress() {
      if (total < MAX_SUBSCRIPTIONS) return setDraft({ filter: NO_FILTER })
      showSection('settings')
      showToast(t('errors.subscription_limit'))
    },
  }

  return (
    <Screen
      tab
      title={t('common.tabs.Alerts')}
      actions={<IconButton icon={Plus} disc="brand" color="onBrand" {...add} />}
    >
      <View style={styles.sections}>
        <ChoiceGroup
          hideLabel
          label={t('common.tabs.Alerts')}
          choices={sections.map(value => ({ value, label: t(`alerts.section.${value}`) }))}
          value={section}
          onChange={showSection}
        />
      </View>
      {section === 'inbox' ? (
        <Inbox key={visit}>
          {total === 0 && (
            <Button variant="secondary" {...add} label={t('alerts.searches.first')} />
          )}
        </Inbox>
      ) : (
        <AlertSettings onEdit={setDraft} />
      )}
      {draft && <AlertSheet {...draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
