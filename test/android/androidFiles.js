import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../android/app');

/** Returns a file of the app module. XML comments are removed. */
export function readAppFile(fileName) {
  return readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8').replace(/<!--.*?-->/gs, '');
}

/** Returns the files under `directory` whose names end with `suffix`, as arguments for `readAppFile`. */
export function listAppFiles(directory, suffix) {
  return readdirSync(path.join(APP_DIRECTORY, directory), {recursive: true})
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => path.posix.join(directory, fileName));
}

/** Returns the attributes of each element whose tag matches the regular expression `tagPattern`. */
export function listElements(xml, tagPattern) {
  return [...xml.matchAll(new RegExp(`<(?:${tagPattern})\\s([^>]*)>`, 'g'))].map(([, text]) => {
    const attributes = [...text.matchAll(/([\w:]+)="([^"]*)"/g)];
    return Object.fromEntries(attributes.map(([, name, value]) => [name, value]));
  });
}
