import { randomUUID } from 'node:crypto'
import { alertsOf, newMember } from '@adoption/backend/__tests__/support/alerts'
import { inFeed, plainPhoto } from '@adoption/backend/__tests__/support/feed'
import { signIn } from '@adoption/backend/__tests__/support/members'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { nextAddress } from '@adoption/backend/__tests__/support/social'

const server = await startTestServer()
const { standIn } = server
const author = inFeed(server, await newMember(server))
const regions = (await server.call('GET', '/regions')).body.items
const unusedDistricts = regions.filter(({ name, parentCode }) => parentCode && name.endsWith('군'))

export const { close } = server
export const { codeFor, refuse: refuseMail } = standIn.mailbox
export const url = () => server.url
export const addPost = () => author.post()
export const photo = async () => (await plainPhoto().webp().toBuffer()).toString('base64')

export const call = async (method, path, options) => (await server.call(method, path, options)).body

/** What a sign-in answers, and a district that no other member watches. */
export async function addMember(options) {
  const { token } = await signIn(server, `${randomUUID()}@example.com`, {
    language: 'en',
    ...options,
  })
  const { code, name, parentCode } = unusedDistricts.pop()
  await alertsOf(server, { token }).subscribe(code, 'all')
  const region = `${regions.find(each => each.code === parentCode).name} ${name}`
  return { token, user: await call('GET', '/me', { token }), region }
}

/** Registers an animal in the member's district, and gives the alert that it raises. */
export async function addAlert(member) {
  const { noticeNo } = standIn.insertAnimal({ region: member.region, photos: 2 })
  await server.sync('recent')
  return (await alertsOf(server, member).inbox()).find(alert => alert.noticeNo === noticeNo)
}

/** Does what the browser does with the issuer's page, and gives the link back to the app. */
export async function authorize(page) {
  standIn.social.signInAs({ subject: String(Date.now()) })
  return nextAddress(await nextAddress(page))
}
