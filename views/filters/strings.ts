export const strings = {
  title: 'Filters',
  apply: 'Apply',
  reset: 'Reset',
  intensity: 'Intensity',
  noIntensity: '–',
  loading: 'Loading the photo',
  originalPreview: 'Preview without a filter',
  describePreview: (filterName: string) => `Preview with ${filterName}`,
  photoFailed: {
    title: "Couldn't open this photo",
    message:
      "Stillscope's copy of it is missing or damaged. Analyze the photo again to try filters on it.",
  },
  lowStorage:
    "There isn't enough storage to save the filter. Free up some space and try again.",
  saveFailed: "Couldn't save the filter. Try again.",
};
