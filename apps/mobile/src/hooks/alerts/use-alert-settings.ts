import { api, type AlertPrefs, type NewSubscription } from '@adoption/shared'
import { useMutation, useQuery } from '@tanstack/react-query'
import { failureCode, request } from '@/lib/network/api'
import { queryClient } from '@/lib/cache/query-client'
import { ensurePermission } from '@/store/alerts/permission'
import { showFailure } from '@/store/ui/toast'

const queryKey = ['member', 'alert-settings']

const refreshAlertSettings = () => queryClient.invalidateQueries({ queryKey })

export const useAlertSettings = () =>
  useQuery({
    queryKey,
    // Another device may have changed them, and nothing says so.
    staleTime: 0,
    async queryFn() {
      const [{ items }, prefs] = await Promise.all([
        request(api.listSubscriptions, {}),
        request(api.getAlertPrefs, {}),
      ])
      return { subscriptions: items, ...prefs }
    },
  })

export const useSubscribe = () =>
  useMutation({
    mutationFn: (body: NewSubscription) => request(api.subscribe, { body }),
    onSuccess: () => void ensurePermission(),
    onSettled: refreshAlertSettings,
  })

export const useUnsubscribe = () =>
  useMutation({
    mutationFn: (id: string) => request(api.unsubscribe, { params: { id } }),
    // Another device may have removed it first, which is as good.
    onError: error => void (failureCode(error) === 'not_found' || showFailure(error)),
    onSettled: refreshAlertSettings,
  })

export const useSetAlertPrefs = () =>
  useMutation({
    // Quick flips of the switch reach the server in order.
    scope: { id: 'alert-prefs' },
    mutationFn: (body: AlertPrefs) => request(api.setAlertPrefs, { body }),
    onSuccess: ({ interestedAlerts }) => void (interestedAlerts && ensurePermission()),
    onError: showFailure,
    onSettled: refreshAlertSettings,
  })
