export const strings = {
  title: 'Licenses',
  introduction:
    'Stillscope is built with these libraries. The source code of each package is published on npm under its name.',
  packagesSection: 'Packages',
  nativeSection: 'Native libraries',
};
