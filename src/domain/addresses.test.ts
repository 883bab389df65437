import { formatAddressLines } from './addresses';

const ADDRESS = {
  name: 'Mia Weber',
  line1: 'Beispielstraße 12',
  line2: '',
  city: 'Berlin',
  region: '',
  postalCode: '10115',
  country: 'DE',
};

it('omits empty lines and names the country', () => {
  expect(formatAddressLines(ADDRESS)).toEqual([
    'Mia Weber',
    'Beispielstraße 12',
    '10115 Berlin',
    'Germany',
  ]);
});

it('puts the postal code after a region', () => {
  const lines = formatAddressLines({
    ...ADDRESS,
    city: 'Chicago',
    region: 'IL',
    postalCode: '60601',
    country: 'US',
  });

  expect(lines).toContain('Chicago, IL 60601');
});

it("replaces a region's code with its name", () => {
  const choices = [{ code: 'GC', name: 'Las Palmas' }];

  const lines = formatAddressLines(
    {
      ...ADDRESS,
      city: 'Telde',
      region: 'GC',
      postalCode: '35200',
      country: 'ES',
    },
    {
      city: null,
      postalCode: null,
      region: { label: 'Province', isRequired: true, choices },
    },
  );

  expect(lines).toContain('Telde, Las Palmas 35200');
});
