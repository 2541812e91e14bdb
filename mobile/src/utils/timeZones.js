// The world's time zones. They are bundled, since Hermes has no Intl.supportedValuesOf.
import ZONES from '@vvo/tzdb/raw-time-zones.json'

/** What is known of a zone, under any of its names. */
export const zoneFacts = (name) =>
  ZONES.find((zone) => zone.name === name) ?? ZONES.find((zone) => zone.group.includes(name))

const city = (name) => name.split('/').pop()

function optionFor(name) {
  const zone = zoneFacts(name)
  if (!zone) return { value: name, label: name, keywords: name === 'UTC' ? 'GMT universal' : '' }
  const spaced = (text) => text.replaceAll('_', ' ')
  const names = zone.group.join(' ')
  return {
    value: name,
    label: `${spaced(city(name))}, ${zone.countryName}`,
    detail: [zone.alternativeName, zone.mainCities.join(', ')].filter(Boolean).join(' · '),
    keywords: [name, names, spaced(names), zone.abbreviation, zone.dstAbbreviation].join(' '),
  }
}

/** The picker's options, by city. The `first` zones lead, even where they are aliases such as Asia/Calcutta. */
export function zoneOptions(first) {
  const names = ZONES.map((zone) => zone.name).sort((a, b) => (city(a) < city(b) ? -1 : 1))
  return [...new Set([...first, 'UTC', ...names])].map(optionFor)
}
