// A template tag for HTML in which every value is text unless it came from the tag itself.
import escapeHtml from 'escape-html'

class Markup {
  constructor(source) {
    this.source = source
  }

  toString() {
    return this.source
  }
}

function render(value) {
  if (value instanceof Markup) return value.source
  if (Array.isArray(value)) return value.map(render).join('')
  return value === null || value === undefined || value === false ? '' : escapeHtml(value)
}

/** Markup with its values escaped. Lists are joined; null, undefined and false give nothing. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(render)))
}

/** Marks the server's own markup as safe. Never give it a user's text. */
export function trusted(source) {
  return new Markup(source)
}
