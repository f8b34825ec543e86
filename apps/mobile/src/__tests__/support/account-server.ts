import axios, { AxiosError } from 'axios'

export const MINA = {
  id: 'mina',
  nickname: 'Mina',
  language: 'en',
  email: 'mina@example.com',
  provider: null,
  agreedAt: '2027-01-02T03:04:05.000Z',
}

/**
 * Answers each `'post /path'` with its value, or with what its function returns. A string is an
 * error code, and any other call gets no answer. Returns the calls as they are made.
 */
export function answerCalls(answers, client = axios) {
  const calls = []
  client.defaults.adapter = async config => {
    const name = `${config.method} ${new URL(config.url).pathname}`
    const body = config.data && JSON.parse(config.data)
    calls.push({ name, body, authorization: config.headers.Authorization })
    const answer = typeof answers[name] === 'function' ? await answers[name](body) : answers[name]
    if (answer === undefined) throw new AxiosError('Network Error')
    if (typeof answer !== 'string') return { status: 200, data: answer, config }
    throw new AxiosError(answer, 'ERR', config, {}, { data: { error: { code: answer } } })
  }
  return calls
}
