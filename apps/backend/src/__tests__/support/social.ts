import { APP_RETURN_URL } from '@adoption/shared'

export async function nextAddress(url, init) {
  const response = await fetch(url, { ...init, redirect: 'manual' })
  return new URL(response.headers.get('location'))
}

/** The steps of a social sign-in, through the real routes and the stand-in's issuers. */
export function socialSteps(server) {
  const start = (provider, returnTo = APP_RETURN_URL) =>
    server.call('POST', '/auth/sign-in/social', { body: { provider, returnTo } })

  const finish = body => server.call('POST', '/auth/sign-in/social/finish', { body })

  /** Does what the browser does, up to the link that opens the app. */
  async function authorize(provider, identity, returnTo) {
    const { url, verifier } = (await start(provider, returnTo)).body
    server.standIn.social.signInAs(identity)
    const callback = await nextAddress(url)
    const byForm = new URL(url).searchParams.get('response_mode') === 'form_post'
    const link = byForm
      ? await nextAddress(callback.origin + callback.pathname, {
          method: 'POST',
          body: callback.searchParams,
        })
      : await nextAddress(callback)
    return { link, byForm, verifier, code: link.searchParams.get('code') }
  }

  const signInWith = async (provider, identity) =>
    (await finish(await authorize(provider, identity))).body

  return { start, finish, authorize, signInWith }
}
