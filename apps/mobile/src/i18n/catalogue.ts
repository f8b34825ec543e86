import type { Language } from '@adoption/shared'
import { animalMessages as animal } from '@adoption/shared/i18n'
import * as account from './messages/account'
import * as alerts from './messages/alerts'
import * as browse from './messages/browse'
import * as common from './messages/common'
import * as detail from './messages/detail'
import * as errors from './messages/errors'
import * as feed from './messages/feed'
import * as gallery from './messages/gallery'
import * as notice from './messages/notice'
import * as wishlist from './messages/wishlist'

export const catalogue = (language: Language) => ({
  account: account[language],
  alerts: alerts[language],
  animal: animal[language],
  browse: browse[language],
  common: common[language],
  detail: detail[language],
  errors: errors[language],
  feed: feed[language],
  gallery: gallery[language],
  notice: notice[language],
  wishlist: wishlist[language],
})
