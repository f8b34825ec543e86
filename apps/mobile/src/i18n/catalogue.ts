import type { Language } from '@adoption/shared'
import * as account from './messages/account'
import * as alerts from './messages/alerts'
import * as browse from './messages/browse'
import * as common from './messages/common'
import * as detail from './messages/detail'
import * as errors from './messages/errors'
import * as facets from './messages/facets'
import * as feed from './messages/feed'
import * as gallery from './messages/gallery'
import * as list from './messages/list'
import * as lost from './messages/lost'
import * as notice from './messages/notice'
import * as sharing from './messages/sharing'
import * as shelter from './messages/shelter'
import * as wishlist from './messages/wishlist'

/** The app's own messages. */
export const catalogue = (language: Language) => ({
  account: account[language],
  alerts: alerts[language],
  browse: browse[language],
  common: common[language],
  detail: detail[language],
  errors: errors[language],
  facets: facets[language],
  feed: feed[language],
  gallery: gallery[language],
  list: list[language],
  lost: lost[language],
  notice: notice[language],
  sharing: sharing[language],
  shelter: shelter[language],
  wishlist: wishlist[language],
})
