// What people call a country, or the part of it that they come from, beside its names in ISO 3166.

// prettier-ignore
export const COUNTRY_NICKNAMES = {
  AE: ['Emirates'], CD: ['DRC'], CV: ['Cabo Verde'], GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Britain'],
  KR: ['Korea'], MK: ['Macedonia'], MM: ['Burma'], MO: ['Macau'], NL: ['Holland'], SZ: ['Swaziland'], TL: ['East Timor'],
  US: ['America'], VA: ['Vatican'],
}
