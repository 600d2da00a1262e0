import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readText, readXml, resolvePath } from './projectFiles';

const BUILD_OUTPUT_NAMES = ['.cxx', '.gradle', '.kotlin', 'build', 'Pods'];

function listSourceFiles(directory) {
  return readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_NAMES.includes(entry.name))
    .flatMap(entry => {
      const file = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listSourceFiles(file) : [file];
    });
}

const sourceFiles = ['android', 'ios'].flatMap(listSourceFiles);

function listFiles(pattern) {
  return sourceFiles.filter(file => pattern.test(file));
}

test.each(listFiles(/\.(plist|storyboard|xcprivacy|xcscheme|xml)$/))(
  '%s is well-formed XML',
  file => {
    expect(() => readXml(file)).not.toThrow();
  },
);

test("leaves no trace of the template's name", () => {
  const templateFiles = sourceFiles.filter(file =>
    /helloworld|hello app/i.test(file + readText(file)),
  );

  expect(templateFiles).toEqual([]);
});

test('contains no signing key', () => {
  expect(listFiles(/\.(jks|keystore|mobileprovision|p8|p12)$/)).toEqual([]);
});

test('contains every Android image that an XML file references', () => {
  // AppCompat supplies the drawables whose names start with abc_.
  const references = listFiles(/^android.*\.xml$/).flatMap(
    file => readText(file).match(/@(drawable|mipmap)\/(?!abc_)\w+/g) ?? [],
  );

  const resources = listFiles(/\/res\//).map(file => {
    const { dir, name } = path.parse(file);
    const [resourceType] = path.basename(dir).split('-');
    return `@${resourceType}/${name}`;
  });

  expect(references).toContain('@mipmap/ic_launcher');
  expect(resources).toEqual(expect.arrayContaining(references));
});

test.each(listFiles(/(appiconset|imageset)\/Contents\.json$/))(
  'contains every image that %s references',
  file => {
    const { images } = JSON.parse(readText(file));

    const imageFiles = images.map(
      ({ filename }) => `${path.dirname(file)}/${filename}`,
    );

    expect(sourceFiles).toEqual(expect.arrayContaining(imageFiles));
  },
);
