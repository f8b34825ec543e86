import { servicePageNames, servicePages } from '@adoption/shared'
import { writePage } from '../services/account/pages'
import type { Context } from '../services/context'
import { rawRoute } from './route'
import { sendPage } from './send-page'

export const servicePageRoutes = ({ config }: Context) =>
  servicePageNames.map(name =>
    rawRoute(servicePages[name], ({ query, req, res }) => {
      const language = query.lang ?? (req.acceptsLanguages('ko', 'en') === 'en' ? 'en' : 'ko')
      sendPage(res.vary('Accept-Language'), language, writePage(name, language, config))
    })
  )
