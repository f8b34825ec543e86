import { expect, test } from 'vitest'
import { localUrl, readConfig } from '../config'
import { runCli } from '../../__tests__/support/cli'

test('every bad setting is named, without its value', () => {
  const read = () =>
    readConfig({ PORT: 'eighty', DATABASE_URL: 'mysql://me:secret@db/x', OPERATOR_TOKEN: 'secret' })
  expect(read).toThrow(
    /PORT: Expected a number\n.*DATABASE_URL: .*\n.*PROVIDER_KEY: .*\n.*OPERATOR_TOKEN: /
  )
  expect(read).not.toThrow(/secret/)
})

test('spaces, blanks and trailing slashes in settings do no harm', () => {
  expect(
    readConfig({
      PROVIDER_KEY: ' key\r\n',
      PORT: '',
      PUBLIC_URL: 'https://example.org/',
      PROVIDER_PHOTO_ORIGINS: 'https://A.example.org/, http://b.example.org:8080',
    })
  ).toMatchObject({
    PROVIDER_KEY: 'key',
    PORT: 3000,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://example.org',
    PROVIDER_PHOTO_ORIGINS: ['https://a.example.org', 'http://b.example.org:8080'],
  })
})

test('a server on every interface is reached on loopback', () => {
  expect(localUrl('0.0.0.0', 80)).toBe('http://127.0.0.1:80')
  expect(localUrl('::1', 80)).toBe('http://[::1]:80')
})

test.each(['DATABASE_URL', 'SMTP_URL', 'PROVIDER_URL'])('the demo refuses %s', async name => {
  expect(await runCli(['demo'], { [name]: 'something real' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${name} is set`),
  })
})
