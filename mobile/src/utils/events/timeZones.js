// The world's time zones. They are bundled, since Hermes has no Intl.supportedValuesOf.
import ZONES from '@vvo/tzdb/raw-time-zones.json'
import { countryNames } from '../countries.js'

// Where a country has several zones, the one that most of its people live in.
// prettier-ignore
const MAJOR = new Set([
  'Africa/Kinshasa', 'America/Argentina/Buenos_Aires', 'America/Guayaquil', 'America/Mexico_City', 'America/New_York',
  'America/Santiago', 'America/Sao_Paulo', 'America/Toronto', 'Asia/Almaty', 'Asia/Jakarta', 'Asia/Shanghai',
  'Asia/Ulaanbaatar', 'Australia/Sydney', 'Europe/Kyiv', 'Europe/Lisbon', 'Europe/Madrid', 'Europe/Moscow',
  'Pacific/Auckland', 'Pacific/Port_Moresby',
])

// What people call a zone, and big places in it, that the bundled facts lack or give to several zones.
// prettier-ignore
const NICKNAMES = {
  'America/New_York': ['Eastern', 'ET', 'EST', 'EDT', 'NYC', 'Washington DC', 'Boston', 'Miami', 'Atlanta', 'Florida'],
  'America/Chicago': ['Central', 'CT', 'CST', 'CDT', 'Texas', 'Austin'],
  'America/Denver': ['Mountain', 'MST', 'MDT', 'Colorado'],
  'America/Los_Angeles': ['Pacific', 'PT', 'PST', 'PDT', 'LA', 'California', 'Seattle', 'Las Vegas'],
  'Asia/Kolkata': ['IST', 'Bangalore'],
  'Europe/London': ['BST', 'Edinburgh', 'Cardiff', 'Belfast'],
}

/** What is known of a zone, under any of its names. */
export const zoneFacts = (name) =>
  ZONES.find((zone) => zone.name === name) ?? ZONES.find((zone) => zone.group.includes(name))

const city = (name) => name.split('/').pop()

function optionFor(name, leads) {
  const zone = zoneFacts(name)
  if (!zone) return { value: name, label: name, keywords: name === 'UTC' ? 'GMT universal' : '' }
  const spaced = (text) => text.replaceAll('_', ' ')
  const aliases = zone.group.join(' ')
  return {
    value: name,
    label: `${spaced(city(name))}, ${zone.countryName}`,
    detail: [zone.alternativeName, zone.mainCities.join(', ')].filter(Boolean).join(' · '),
    names: [spaced(city(name)), ...countryNames(zone.countryCode), ...(NICKNAMES[zone.name] ?? [])],
    major: leads || MAJOR.has(zone.name),
    keywords: [aliases, spaced(aliases), zone.abbreviation, zone.dstAbbreviation].join(' '),
  }
}

/** The picker's options, by city. The `first` zones lead, even where they are aliases such as Asia/Calcutta. */
export function zoneOptions(first) {
  const names = ZONES.map((zone) => zone.name).sort((a, b) => (city(a) < city(b) ? -1 : 1))
  return [...new Set([...first, 'UTC', ...names])].map((name) => optionFor(name, first.includes(name)))
}
