export const strings = {
  title: 'Licenses',
  introduction:
    'Stillscope is built with these libraries. The source code of each package is on npmjs.com under its name.',
  packagesSection: 'Packages',
  nativeSection: 'Native libraries',
};
