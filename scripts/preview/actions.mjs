/** Matches only while that screen is the visible one. name is a ScreenName. */
export const getScreen = (page, name) =>
  page.getByRole('main', {name, exact: true});

/** scope is a page or a locator. */
export const pressButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).click();

export const selectTab = (page, name) => page.getByRole('tab', {name}).click();

export const swipeLeft = async locator => {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, height} = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x, y + height / 2, {steps: 10});
  await mouse.up();
};

/** Replaces top-level keys of the configuration in dev/stand-ins/config.ts. */
export const configureStandIns = (page, changes) =>
  page.evaluate(config => window.configureStandIns(config), changes);

/** photo is a path, or {name, mimeType, buffer}. */
export const pickPhoto = async (page, photo) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Photo library'),
  ]);
  await fileChooser.setFiles(photo);
};

/** Picks photo on Home and waits for its Report. */
export const importPhoto = async (page, photo) => {
  await pickPhoto(page, photo);
  await getScreen(page, 'Report').waitFor();
};
