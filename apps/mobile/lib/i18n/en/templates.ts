export default {
  readOnlyNotice: 'Explore freely. Your first edit saves a copy in your projects.',
  copyCreated: 'You are now editing your own copy',
  gardenHouse: { name: 'Garden house', description: '1 floor · 2 bedrooms' },
};
