import { api, type SocialProvider } from '@adoption/shared'
import {
  CommonActions,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { currentLanguage, describeFailure, i18n } from '@/i18n'
import { failureCode, request } from '@/lib/network/api'
import {
  returnTo,
  takeInterruptedVisit,
  visitIssuer,
  type FinishedVisit,
} from '@/lib/account/auth-browser'
import { awaitCode } from '@/store/account/awaited-code'
import { startSession } from '@/store/account/session'

export const useSignInMethods = () =>
  useQuery({
    queryKey: ['sign-in-methods'],
    queryFn: () => request(api.getSignInMethods, {}),
  })

export async function sendCode(email: string) {
  await request(api.sendCode, { body: { email, type: 'sign-in', language: currentLanguage() } })
  awaitCode(email)
}

/** The usual wording of a limit says to wait a moment, and this one lasts an hour. */
export const describeSendFailure = (error: unknown) =>
  failureCode(error) === 'rate_limited' ? i18n.t('account.code.tooMany') : describeFailure(error)

export const signInWithCode = (email: string, otp: string) =>
  request(api.signInWithCode, { body: { email, otp } }).then(startSession)

/** A sign-in starts from a provider's name, or goes on from a visit during which the app was ended. */
export function useSocialSignIn() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>()

  async function askIssuer(provider: SocialProvider) {
    const { url, verifier } = await request(api.startSocialSignIn, { body: { provider, returnTo } })
    return visitIssuer(url, { verifier, screensBelow: navigation.getState().routes.slice(0, -1) })
  }

  const signIn = useMutation({
    async mutationFn(from: SocialProvider | FinishedVisit) {
      const { code, verifier } = typeof from === 'string' ? await askIssuer(from) : from
      if (!code) return
      await startSession(await request(api.finishSocialSignIn, { body: { code, verifier } }))
    },
  })

  const { mutate } = signIn
  useEffect(() => {
    void takeInterruptedVisit().then(visit => {
      if (!visit) return
      navigation.dispatch(state => {
        const routes = [...visit.screensBelow, ...state.routes.slice(-1)]
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
      })
      mutate(visit)
    })
  }, [mutate, navigation])

  return signIn
}
