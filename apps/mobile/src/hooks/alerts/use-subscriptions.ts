import { api, type AnimalFilter, type Subscription } from '@adoption/shared'
import { useMutation } from '@tanstack/react-query'
import { i18n } from '@/i18n'
import { queryClient } from '@/lib/cache/query-client'
import { failureCode, request } from '@/lib/network/api'
import { ensurePermission } from '@/store/alerts/permission'
import { showFailure, showToast } from '@/store/ui/toast'
import { refreshAlertSettings } from './use-alert-settings'

const mutationKey = ['save-subscription']

export interface AlertDraft {
  /** The alert to change. Without it, one is added. */
  id?: string
  filter: AnimalFilter
}

async function send({ id, filter }: AlertDraft) {
  const add = () => request(api.subscribe, { body: { filter } })
  if (!id) return add()
  return request(api.editSubscription, { params: { id }, body: { filter } }).catch(
    // Another device has removed it, but this one still wants it.
    (error: unknown) => (failureCode(error) === 'not_found' ? add() : Promise.reject(error))
  )
}

export function useSaveSubscription() {
  const { mutate, ...state } = useMutation({
    mutationKey,
    mutationFn: send,
    onSuccess: () => void ensurePermission(),
    onSettled: refreshAlertSettings,
  })
  // A second tap can come before the first has made the button busy.
  const save: typeof mutate = (...call) => {
    if (!queryClient.isMutating({ mutationKey })) mutate(...call)
  }
  return { ...state, save }
}

export const useRemoveSubscription = () =>
  useMutation({
    mutationFn: ({ id }: Subscription) =>
      request(api.unsubscribe, { params: { id } }).catch((error: unknown) => {
        // Another device may have removed it first, which is as good.
        if (failureCode(error) !== 'not_found') throw error
      }),
    onSuccess: (_answer, { filter }) =>
      showToast(i18n.t('alerts.searches.removed'), {
        label: i18n.t('wishlist.undo'),
        onPress: () => void send({ filter }).then(refreshAlertSettings, showFailure),
      }),
    onError: showFailure,
    onSettled: refreshAlertSettings,
  })
