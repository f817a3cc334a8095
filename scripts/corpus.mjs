// Sends each file in CORPUS_DIRECTORY/images through the app's import, analysis
// and export, and writes the results to OUTPUT_DIRECTORY/<file name>/.
import fs from 'node:fs';
import path from 'node:path';
import {startPreview} from './preview/startPreview.mjs';

const PAGE_COUNT = 2;

const [corpusDirectory, outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run corpus -- CORPUS_DIRECTORY OUTPUT_DIRECTORY');
  process.exit(2);
}
const imageDirectory = path.join(corpusDirectory, 'images');
const pendingFileNames = fs.readdirSync(imageDirectory).sort();

/** Also removes an earlier run's files, which would pass for this run's. */
const createResultDirectory = fileName => {
  const directory = path.join(outputDirectory, fileName);
  fs.mkdirSync(directory, {recursive: true});
  for (const staleName of fs.readdirSync(directory)) {
    fs.rmSync(path.join(directory, staleName));
  }
  return directory;
};

const processFile = async (page, fileName) => {
  const resultDirectory = createResultDirectory(fileName);
  const [outputFiles] = await Promise.all([
    page.evaluate(() => window.processPickedPhoto()),
    page
      .waitForEvent('filechooser')
      .then(chooser => chooser.setFiles(path.join(imageDirectory, fileName))),
  ]);
  for (const {name, base64} of outputFiles) {
    fs.writeFileSync(path.join(resultDirectory, name), base64, 'base64');
  }
  console.log(`${fileName}: ${outputFiles.map(({name}) => name).join(', ')}`);
};

const reportFailure = message => {
  console.error(message);
  process.exitCode = 1;
};

const processPendingFiles = async preview => {
  const {page, pageErrors} = await preview.openApp({pagePath: 'corpus.html'});
  while (pendingFileNames.length > 0) {
    const fileName = pendingFileNames.shift();
    await processFile(page, fileName).catch(error =>
      reportFailure(`${fileName}: ${error.message}`),
    );
  }
  pageErrors.forEach(reportFailure);
};

const preview = await startPreview();
try {
  await Promise.all(
    Array.from({length: PAGE_COUNT}, () => processPendingFiles(preview)),
  );
} finally {
  await preview.stop();
}
