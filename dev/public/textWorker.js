// Tesseract logs harmless diagnostics as errors. A real failure rejects its job.
console.error = console.debug;

self.importScripts('/node_modules/tesseract.js/dist/worker.min.js');
