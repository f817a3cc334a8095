/** Tests assign statuses, and the promptAnswers that a request then gets. */
export const createPermissionsFake = () => {
  const statuses = {
    camera: 'granted',
    photoLibrary: 'granted',
    tracking: 'requestable',
  };
  const promptAnswers = {
    camera: 'granted',
    photoLibrary: 'granted',
    tracking: 'granted',
  };
  return {
    statuses,
    promptAnswers,
    getStatus: jest.fn(async name => statuses[name]),
    requestAccess: jest.fn(async name => {
      if (statuses[name] === 'requestable') {
        statuses[name] = promptAnswers[name];
      }
      return statuses[name];
    }),
    openSettings: jest.fn(async () => {}),
  };
};
