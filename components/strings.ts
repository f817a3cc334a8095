/** The text of the parts that several screens share. */
export const commonStrings = {
  cancel: 'Cancel',
  close: 'Close',
  copyHint: 'Copies the value',
  delete: 'Delete',
  dismiss: 'Dismiss',
  notAvailable: 'Not available',
  notNow: 'Not now',
  ok: 'OK',
  openSettings: 'Open Settings',
  tryAgain: 'Try again',
  formatCopied: (subject: string) => `Copied ${subject}`,
  formatCount: (count: number, singular: string, plural = `${singular}s`) =>
    `${count} ${count === 1 ? singular : plural}`,
  describeHistogram: (shadows: string, midtones: string, highlights: string) =>
    `Histogram: ${shadows} shadows, ${midtones} midtones, ${highlights} highlights`,
  greyHistogram: 'Red, green and blue are identical',
  describeCameraPhotos: (count: number) =>
    count === 1
      ? 'One photo was taken in Stillscope and is lost unless you have exported it.'
      : `${count} photos were taken in Stillscope and are lost unless you have exported them.`,
  deleteAnalysis: {
    title: 'Delete this analysis?',
    library:
      "The report and Stillscope's copy of the photo are removed. The photo in your library stays.",
    camera:
      'You took this photo in Stillscope, and it exists nowhere else unless you have exported it. The photo and its report are removed.',
    unknown:
      "The report and Stillscope's copy of the photo are removed. If you took the photo in Stillscope, it may exist nowhere else.",
    failed:
      "Stillscope couldn't update its storage, so nothing was deleted. Try again.",
  },
};
