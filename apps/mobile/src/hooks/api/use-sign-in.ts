import { api, type SocialProvider } from '@adoption/shared'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { currentLanguage } from '@/i18n'
import { request } from '@/lib/api'
import { returnTo, takeAnswerAfterReload, visitIssuer, type IssuerAnswer } from '@/lib/auth-browser'
import { startSession } from '@/store/session'

export const useSignInMethods = () =>
  useQuery({
    queryKey: ['sign-in-methods'],
    queryFn: () => request(api.getSignInMethods, {}),
    meta: { keep: 'never' },
  })

export const sendCode = (email: string) =>
  request(api.sendCode, { body: { email, type: 'sign-in', language: currentLanguage() } })

export const signInWithCode = (email: string, otp: string) =>
  request(api.signInWithCode, { body: { email, otp } }).then(startSession)

async function askIssuer(provider: SocialProvider) {
  const { url, verifier } = await request(api.startSocialSignIn, { body: { provider, returnTo } })
  return visitIssuer(url, verifier)
}

/** A sign-in starts from a provider's name, or goes on from its answer. */
export function useSocialSignIn() {
  const signIn = useMutation({
    async mutationFn(from: SocialProvider | IssuerAnswer) {
      const body = typeof from === 'string' ? await askIssuer(from) : from
      if (body) await request(api.finishSocialSignIn, { body }).then(startSession)
    },
  })
  const { mutate } = signIn
  useEffect(() => {
    const answer = takeAnswerAfterReload()
    if (answer) mutate(answer)
  }, [mutate])
  return signIn
}
