import { anyone, operatorOnly } from './callers'

export const operatorAccess = {
  'GET /about': [anyone(200)],
  'GET /healthz': [anyone(200)],
  'GET /readyz': [anyone(200)],
  'GET /operator/status': [operatorOnly(200)],
  'POST /operator/sync': [operatorOnly(200)],
  'GET /operator/backup': [operatorOnly(200)],
}
