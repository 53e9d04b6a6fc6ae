import countries from '../assets/countries.json';

/** For <FormSelectField>, with India first. */
export const COUNTRY_OPTIONS = countries
  .map(({ code, name }) => ({ value: code, label: name }))
  .sort((first, second) => (second.value === 'IN') - (first.value === 'IN'));

export function getCountryName(code) {
  return COUNTRY_OPTIONS.find(option => option.value === code)?.label ?? code;
}
