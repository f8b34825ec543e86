import * as L from 'leaflet'

/** Leaflet takes strings as HTML, so text goes to it inside an element. */
export function element(text: string, style: Partial<CSSStyleDeclaration> = {}) {
  const node = document.createElement('div')
  node.textContent = text
  Object.assign(node.style, style)
  return node
}

export const icon = (html: HTMLElement, options: L.DivIconOptions) =>
  L.divIcon({ html, className: '', ...options })
