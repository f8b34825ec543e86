import * as code from './code'

export const en = { code: code.en }

export const ko: typeof en = { code: code.ko }
