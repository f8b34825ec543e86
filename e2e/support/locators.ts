// Screens behind the one in front stay mounted, so these find only what is visible.
const byRole = role => (scope, name) =>
  scope.getByRole(role, { name, exact: true }).filter({ visible: true })

export const button = byRole('button')
export const field = byRole('textbox')
export const heading = byRole('heading')
export const image = byRole('img')
export const radio = byRole('radio')

export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true })

export const offlineBanner = page => shown(page.getByRole('alert'), 'Offline')
