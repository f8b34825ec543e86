import { MAX_SUBSCRIPTIONS, searchKey, type AnimalFilter } from '@adoption/shared'
import { useTranslation } from '@/i18n'
import { alertSearchOf } from '@/lib/alerts/search'
import { failureCode } from '@/lib/network/api'
import { showFailure, showToast } from '@/store/ui/toast'
import { useRequireMember } from '../account/use-require-member'
import { useAlertSettings } from './use-alert-settings'
import { useRemoveSubscription, useSaveSubscription } from './use-subscriptions'

/** Turns a search's alert on and off, and says how that went. A guest is led through Sign-in. */
export function useSearchAlert(filter: AnimalFilter) {
  const { t } = useTranslation()
  const requireMember = useRequireMember()
  const subscriptions = useAlertSettings().data?.subscriptions ?? []
  const saving = useSaveSubscription()
  const removing = useRemoveSubscription()
  const search = alertSearchOf(filter)
  const alertOf = (wanted: AnimalFilter) =>
    subscriptions.find(each => searchKey(each.filter) === searchKey(wanted))
  const existing = alertOf(search)

  function onSettled(_saved: unknown, error: Error | null) {
    if (error && failureCode(error) !== 'subscription_exists') showFailure(error)
    else showToast(t('alerts.bell.added'))
  }

  /** The alert, if there is one, follows an edit of its search. */
  function moveTo(edited: AnimalFilter) {
    const filter = alertSearchOf(edited)
    const there = alertOf(filter)
    if (!existing || existing === there) return
    if (there) removing.mutate(existing)
    else saving.save({ id: existing.id, filter }, { onError: showFailure })
  }

  return {
    search,
    isOn: existing !== undefined,
    isFull: subscriptions.length >= MAX_SUBSCRIPTIONS,
    isBusy: saving.isPending || removing.isPending,
    turnOn: () => requireMember(() => saving.save({ filter: search }, { onSettled })),
    /** Resolves to whether it is off. */
    turnOff: async () =>
      !existing ||
      removing.mutateAsync(existing).then(
        () => true,
        () => false
      ),
    moveTo,
  }
}

export type SearchAlert = ReturnType<typeof useSearchAlert>
