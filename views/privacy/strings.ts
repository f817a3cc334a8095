import {analyticsUrl} from '../../app.json';

const statisticsDestination = analyticsUrl
  ? "Statistics go to Stillscope's server, which also sees your IP address."
  : 'This version of Stillscope has no statistics server, so nothing is sent even while they are on.';

/** PRIVACY-POLICY.md has the same text, and a test compares the two. */
export const strings = {
  title: 'Privacy',
  analysis: {
    title: 'Analysis stays on your phone',
    paragraphs: [
      'Stillscope finds objects, text, colors, quality and metadata on your phone. It has no account, works offline, and never uploads a photo, its text or its metadata.',
    ],
  },
  storage: {
    title: 'What Stillscope stores',
    paragraphs: [
      "Each analysis keeps a copy of the photo with its metadata, two smaller copies and the report in the app's private storage. Stillscope tells the system to leave them out of cloud backups and transfers to a new phone. Exported files stay in the app's cache until its next launch.",
      'Deleting an analysis removes all of these, and so does uninstalling the app. A photo that you take in Stillscope exists nowhere else until you export it.',
    ],
  },
  sharing: {
    title: 'What you share',
    paragraphs: [
      'A photo, a report or a piece of text leaves Stillscope only when you share it, save it to Photos or copy it.',
      'Strip GPS is on at the start of each export. It leaves the location data out of the photo and the report, and keeps the camera, lens, exposure and date. It does not hide what the picture shows, such as a street sign.',
    ],
  },
  permissions: {
    title: 'Camera and photo library',
    paragraphs: [
      'Stillscope uses the camera only on its Camera screen, and receives only the photos that you pick. It reads the location stored in a photo, and never asks where your phone is.',
    ],
  },
  statistics: {
    title: 'Usage statistics',
    paragraphs: [
      'Statistics are off until you turn them on in Settings. They record that an analysis or export finished, how long it took, the file format, whether the photo came from the camera or the library, how many steps failed, why a file was refused, which filter you applied, and whether you shared or saved.',
      'Each record carries a random ID that Stillscope created on first launch, and no picture, text, label, file name or location. Records are never saved on your phone, and turning statistics off discards any that are unsent.',
      statisticsDestination,
    ],
  },
  tracking: {
    title: 'Tracking identifier',
    paragraphs: [
      "On iPhone, if statistics are on and you also allow tracking, each record carries your phone's advertising identifier. It can be used to track you across other companies' apps and websites, so those records are not anonymous.",
      "You can withdraw that permission in your iPhone's Settings at any time. On Android, Stillscope never reads an advertising identifier.",
    ],
  },
};
