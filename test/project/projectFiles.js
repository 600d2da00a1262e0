import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const LIST_ELEMENTS = ['exclude', 'item', 'style', 'uses-permission'];

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: name => LIST_ELEMENTS.includes(name),
  textNodeName: 'text',
});

export function resolvePath(file) {
  return path.resolve(PROJECT_ROOT, file);
}

export function readText(file) {
  return readFileSync(resolvePath(file), 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXml(file) {
  const shouldValidate = true;
  return xmlParser.parse(readText(file), shouldValidate);
}

export function readPlist(file) {
  return plist.parse(readText(file));
}
