export const strings = {
  title: 'Analyzing',
  photo: 'The photo being analyzed',
  importing: 'Preparing your photo',
  analyzing: 'Looking at your photo',
  formatProgress: (finishedCount: number, stepCount: number) =>
    `${finishedCount} of ${stepCount}`,
  steps: {
    info: 'Image info',
    objects: 'Objects',
    text: 'Text',
    color: 'Color',
    quality: 'Quality',
    metadata: 'Metadata',
  },
  statuses: {
    pending: 'Pending',
    running: 'Running',
    done: 'Done',
    failed: 'Failed',
  },
  discardCapture: {
    title: 'Discard this photo?',
    message:
      'You took it in Stillscope, and it exists nowhere else. Cancelling the analysis deletes it.',
    keep: 'Keep photo',
    discard: 'Discard',
  },
};
