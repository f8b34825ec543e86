import { api, NO_FILTER, type AlertPrefsChange, type Subscription } from '@adoption/shared'
import { useMutation, useQuery } from '@tanstack/react-query'
import { queryClient } from '@/lib/cache/query-client'
import { request } from '@/lib/network/api'
import { useMember } from '@/store/account/session'
import { ensurePermission } from '@/store/alerts/permission'
import { showFailure } from '@/store/ui/toast'

const queryKey = ['member', 'alert-settings']

export const refreshAlertSettings = () => queryClient.invalidateQueries({ queryKey })

/** An alert that 0.1.0 saved has its search only in `regionCode` and `kind`. */
function withItsSearch(alert: Subscription): Subscription {
  const { filter, regionCode, kind } = alert
  if (!regionCode || filter.region.length > 0 || filter.near) return alert
  return { ...alert, filter: { ...NO_FILTER, region: [regionCode], kind } }
}

export const useAlertSettings = () =>
  useQuery({
    queryKey,
    enabled: useMember() !== null,
    // Another device or a mail's link may have changed them, and nothing says so.
    staleTime: 0,
    async queryFn() {
      const [{ items }, prefs] = await Promise.all([
        request(api.listSubscriptions, {}),
        request(api.getAlertPrefs, {}),
      ])
      return { subscriptions: items, ...prefs }
    },
    select: settings => ({ ...settings, subscriptions: settings.subscriptions.map(withItsSearch) }),
  })

export const useSetAlertPrefs = () =>
  useMutation({
    // Quick flips of a switch reach the server in order.
    scope: { id: 'alert-prefs' },
    mutationFn: (body: AlertPrefsChange) => request(api.setAlertPrefs, { body }),
    onSuccess: (_prefs, { interestedAlerts }) => void (interestedAlerts && ensurePermission()),
    onError: showFailure,
    onSettled: refreshAlertSettings,
  })
