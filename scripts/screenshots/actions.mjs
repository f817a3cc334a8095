import {configureStandIns, pressButton} from '../preview/actions.mjs';

export const pressRole = (page, role, name) =>
  page.getByRole(role, {name, exact: true}).click();

export const openTab = (page, name) => pressRole(page, 'tab', name);

export const waitForText = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

export const setFaults = (page, faults) => configureStandIns(page, {faults});

export const scrollBy = async (page, distance) => {
  await page.mouse.move(8, page.viewportSize().height - 140);
  await page.mouse.wheel(0, distance);
};

export const openCamera = async (page, photo, standIns = {}) => {
  const cameraImageUrl = `data:image/jpeg;base64,${photo.buffer.toString('base64')}`;
  await configureStandIns(page, {cameraImageUrl, ...standIns});
  await pressButton(page, 'Camera');
};

export const enterHistoryLimit = async (page, limit) => {
  await page.getByLabel('Analyses to keep').fill(String(limit));
  await pressButton(page, 'Save');
};
