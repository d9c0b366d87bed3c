// Name, region, telehealth, specialties.
const PROVIDERS = [
  ['Willow Feeding Clinic', 'Oregon', true, ['Feeding therapy', 'Dietetics']],
  ['Harbor Pediatric Therapy', 'Maine', false, ['Feeding therapy', 'Psychology']],
  ['Juniper Family Practice', 'Colorado', true, ['Feeding therapy']],
  ['Alder Creek Nutrition', 'Oregon', true, ['Dietetics']],
  ['Bluebonnet Speech and Feeding', 'Texas', false, ['Feeding therapy', 'Speech therapy']],
  ['Cedar Table Psychology', 'Washington', true, ['Psychology']],
  ['Foxglove Children’s Therapy', 'New York', false, ['Feeding therapy', 'Occupational therapy']],
  ['Larkspur ARFID Center', 'California', true, ['Psychology', 'Dietetics']],
  ['Marigold Occupational Therapy', 'California', false, ['Occupational therapy']],
  ['Prairie Lantern Clinic', 'Illinois', true, ['Feeding therapy', 'Speech therapy']],
  ['Saltmarsh Teen and Adult Care', 'Massachusetts', true, ['Psychology', 'Dietetics']],
  ['Tamarack Feeding Team', 'Colorado', false, ['Feeding therapy', 'Occupational therapy']],
];

export function buildProviders() {
  return PROVIDERS.map(([name, region, telehealth, specialties], index) => {
    const [slug] = name.toLowerCase().split(' ');
    return {
      name,
      specialties,
      region,
      telehealth,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(202) 555-0${110 + index}`,
      email: `${slug}@example.org`,
      website: `https://${slug}.example.org`,
    };
  });
}
