import {readFileSync} from 'node:fs';
import {extname} from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse as parseSource, registerDynamicLanguage} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {parse as parsePlist} from 'plist';
import xcode from 'xcode';
import {assertNoProblems, runCommand} from './commands.mjs';

registerDynamicLanguage({kotlin, swift});

const readText = path => readFileSync(path, 'utf8');

const listDescendants = node =>
  node.children().flatMap(child => [child, ...listDescendants(child)]);

// The parser recovers from a missing token by inserting an empty node.
const isInvalidNode = node => node.kind() === 'ERROR' || node.text() === '';

const validateSource = (language, path) => {
  const root = parseSource(language, readText(path)).root();
  const invalidNode = [root, ...listDescendants(root)].find(isInvalidNode);
  if (invalidNode) {
    throw new Error(
      `Syntax error on line ${invalidNode.range().start.line + 1}`,
    );
  }
};

const validateXml = path => {
  const parser = new DOMParser({onError: onWarningStopParsing});
  parser.parseFromString(readText(path), 'text/xml');
};

const validatePlist = path => {
  validateXml(path);
  parsePlist(readText(path));
};

const VALIDATORS = {
  '.kt': path => validateSource('kotlin', path),
  '.swift': path => validateSource('swift', path),
  '.xml': validateXml,
  '.storyboard': validateXml,
  '.xcscheme': validateXml,
  '.plist': validatePlist,
  '.xcprivacy': validatePlist,
  '.pbxproj': path => xcode.project(path).parseSync(),
};

const findProblems = path => {
  try {
    VALIDATORS[extname(path)]?.(path);
    return [];
  } catch (error) {
    return [`${path}: ${error.message}`];
  }
};

export const checkSyntax = () => {
  const paths = runCommand('git', ['ls-files', 'android', 'ios', 'modules']);
  assertNoProblems(paths.trim().split('\n').flatMap(findProblems));
};
