/** The vaccinations and tests that shelters tick on the national service's form. */
export const healthTermsInEnglish = new Map([
  ['광견병', 'Rabies'],
  ['종합백신', 'Core vaccine'],
  ['코로나', 'Coronavirus'],
  ['호흡기', 'Respiratory'],
  ['인플루엔자', 'Influenza'],
  ['사상충', 'Heartworm'],
  ['파보', 'Parvovirus'],
  ['홍역', 'Distemper'],
  ['원충', 'Protozoa'],
])
