import {
  MINIMUM_AGE,
  servicePageNames,
  servicePages,
  type Language,
  type ServicePage,
} from '@adoption/shared'
import { translator } from '@adoption/shared/i18n/server'
import escapeHtml from 'escape-html'
import type { Config } from '../../lib/config'
import { memberDataKinds } from './member-data'
import { SESSION_DAYS } from './sessions'
import { UNLINK_DAYS } from './social/unlinking'

type Translate = ReturnType<typeof translator>

const figures = { age: MINIMUM_AGE, sessionDays: SESSION_DAYS, unlinkDays: UNLINK_DAYS }

const tag = (name: string, text: string) => `<${name}>${escapeHtml(text)}</${name}>`

const link = (href: string, text: string, attributes = '') =>
  `<a href="${escapeHtml(href)}" ${attributes}>${escapeHtml(text)}</a>`

function section({ title, lines }: { title: string; lines: string[] }) {
  const each = (name: string) => lines.map(line => tag(name, line)).join('\n')
  return tag('h2', title) + (lines.length > 1 ? `<ul>${each('li')}</ul>` : each('p'))
}

const whatIsStored = (t: Translate) => ({
  title: t('account.privacy.stored'),
  lines: memberDataKinds.map(kind => t(`account.memberData.${kind}`, figures)),
})

const contact = (t: Translate, { OPERATOR_NAME: name, OPERATOR_EMAIL: email }: Config) => [
  tag('h2', t('account.contact.title')),
  name ? tag('p', t('account.contact.operator', { name })) : '',
  email ? `<p>${link(`mailto:${email}`, email)}</p>` : tag('p', t('account.contact.none')),
]

function navigation(t: Translate, current: ServicePage, language: Language) {
  const other = language === 'ko' ? 'en' : 'ko'
  const pages = servicePageNames.map(name =>
    link(
      `${servicePages[name].path}?lang=${language}`,
      t(`account.${name}.title`),
      name === current ? 'aria-current="page"' : ''
    )
  )
  return [
    ...pages,
    link(`?lang=${other}`, translator(other)('account.language'), `lang="${other}"`),
  ]
}

export function writePage(name: ServicePage, language: Language, config: Config) {
  const t = translator(language)
  const { title, intro, sections } = t(`account.${name}`, { returnObjects: true, ...figures })
  const main = [
    tag('h1', title),
    tag('p', intro),
    ...(name === 'privacy' ? [whatIsStored(t), ...sections] : sections).map(section),
    ...contact(t, config),
  ]
  return {
    title: `${title} · ${t('account.appName')}`,
    body: `<nav>${navigation(t, name, language).join('\n')}</nav><main>${main.join('\n')}</main>`,
  }
}
