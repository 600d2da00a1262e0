import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT, readText, readXml } from './projectFiles';

const committedFiles = execFileSync('git', ['ls-files', 'android', 'ios'], {
  cwd: PROJECT_ROOT,
  encoding: 'utf8',
})
  .trim()
  .split('\n');

function listFiles(pattern) {
  return committedFiles.filter(file => pattern.test(file));
}

test.each(listFiles(/\.(plist|storyboard|xcprivacy|xcscheme|xml)$/))(
  '%s is well-formed XML',
  file => {
    expect(() => readXml(file)).not.toThrow();
  },
);

test("leaves no trace of the template's name", () => {
  const templateFiles = committedFiles.filter(file =>
    /helloworld|hello app/i.test(file + readText(file)),
  );

  expect(templateFiles).toEqual([]);
});

test('commits no signing key', () => {
  expect(listFiles(/\.(jks|keystore|mobileprovision|p8|p12)$/)).toEqual([]);
});

test('commits every Android image that an XML file references', () => {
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
  'commits every image that %s references',
  file => {
    const { images } = JSON.parse(readText(file));

    const imageFiles = images.map(
      ({ filename }) => `${path.dirname(file)}/${filename}`,
    );

    expect(committedFiles).toEqual(expect.arrayContaining(imageFiles));
  },
);
