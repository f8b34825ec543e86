import '@/__tests__/support/native-form-data'
import axios, { AxiosError, isAxiosError, isCancel } from 'axios'
import { fetchAfresh, node, server } from '../server'

/** React Native reads each file from its address. Here every address has the same photo. */
async function withFiles(parts) {
  const form = new node.FormData()
  const bytes = Buffer.from(await server.photo(), 'base64')
  for (const { fieldName, name, type } of parts) {
    form.append(fieldName, new node.Blob([bytes], { type }), name)
  }
  return form
}

/** Carries one process's calls to the server, and notes each with its status once it is answered. */
export function createNetwork(phone) {
  const network = {
    calls: [],
    /** An ended process hears no answer. */
    ended: false,
    axios: Object.assign(axios.create({ adapter }), { isAxiosError, isCancel }),
  }

  async function adapter(config) {
    if (phone.offline) throw new AxiosError('Network Error')
    const { method, data, headers } = config
    const parts = data?.getParts?.()
    if (parts || !data) headers.delete('Content-Type')
    const address = new URL(axios.getUri(config))
    const answer = await fetchAfresh(phone.garble(address.href), {
      method: method.toUpperCase(),
      headers: headers.toJSON(),
      body: parts ? await withFiles(parts) : data,
    })
    const response = { status: answer.status, data: await answer.text(), config }
    if (network.ended) return new Promise(() => {})
    const body = parts ?? (data && JSON.parse(data))
    network.calls.push({ name: `${method} ${address.pathname}`, body, status: answer.status })
    if (!answer.ok) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response)
    return response
  }

  return network
}
