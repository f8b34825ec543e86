import express, { Router } from 'express'

export function webAppRouter(folder: string) {
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', express.static(folder))
    .get('/app/*screen', (_req, res) => res.sendFile('index.html', { root: folder }))
}
