import {findText, pressTopBarButton, renderApp} from './render-app';

/** Launches the app and opens Settings. */
export const renderSettings = async services => {
  const app = await renderApp(services);
  await pressTopBarButton('settings');
  await findText('Appearance');
  return app;
};
