export const strings = {
  title: 'Camera',
  shutter: 'Take photo',
  flash: 'Flash',
  library: 'Photo library',
  switchTo: {
    front: 'Switch to the front camera',
    back: 'Switch to the back camera',
  },
  starting: 'Starting the camera',
  captureFailed: "Couldn't take the photo. Try again.",
  lowStorage:
    "There isn't enough storage for a photo. Free up some space and try again.",
  denied: {
    title: 'Allow access to the camera',
    message:
      'Stillscope needs the camera to take a photo for analysis. Turn on Camera in Settings. Your photos stay on this phone.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'You can still analyze a photo from your library.',
  },
  choosePhoto: 'Choose a photo',
  failed: {
    title: "Couldn't start the camera",
    message: 'Another app may be using it. Close that app and try again.',
  },
};
