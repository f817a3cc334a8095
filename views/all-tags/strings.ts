export const strings = {
  title: 'All tags',
  search: 'Search tags',
  clearSearch: 'Clear search',
  noMatch: {
    title: 'No matching tags',
    message: 'Try part of a name or a value, such as "lens" or "GPS".',
  },
};
