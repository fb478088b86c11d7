const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { Lang, parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { APP_ROOT } = require('./support/prebuild');

registerDynamicLanguage({ kotlin, swift });

const MODULE_ROOT = path.join(APP_ROOT, 'modules/app-lock');
const LANGUAGES = [
  { language: 'swift', extension: '.swift', directory: 'ios', parameterKind: 'lambda_parameter' },
  {
    language: 'kotlin',
    extension: '.kt',
    directory: 'android/src',
    parameterKind: 'variable_declaration',
  },
];

const adapterSource = fs.readFileSync(
  path.join(APP_ROOT, 'src/services/adapters/appLock.js'),
  'utf8',
);
const adapter = parse(Lang.JavaScript, adapterSource).root();

/** A parser recovers from an omitted token by inserting a zero-width node instead of ERROR. */
function findSyntaxErrors(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [`line ${start.line + 1}`];
  return node.children().flatMap(findSyntaxErrors);
}

function getCalledArities() {
  return Object.fromEntries(
    adapter
      .findAll('nativeModule.$NAME($$$ARGUMENTS)')
      .map((call) => [
        call.getMatch('NAME').text(),
        call.getMultipleMatches('ARGUMENTS').filter((node) => node.isNamed()).length,
      ]),
  );
}

function getExportedArities(root, parameterKind) {
  const definitions = root.findAll({
    rule: { kind: 'call_expression', regex: String.raw`^AsyncFunction[^(]*\("\w+"\) \{[\s\S]*\}$` },
  });
  return Object.fromEntries(
    definitions.map((definition) => {
      const closure = definition.find({ rule: { kind: 'lambda_literal' } });
      const signature = closure.children().find((node) => /^lambda_/.test(node.kind()));
      const parameters = signature?.findAll({ rule: { kind: parameterKind } }) ?? [];
      const arity = parameters.filter((node) => !node.text().endsWith(': Promise')).length;
      return [definition.text().match(/"(\w+)"/)[1], arity];
    }),
  );
}

for (const { language, extension, directory, parameterKind } of LANGUAGES) {
  const files = fs
    .readdirSync(path.join(MODULE_ROOT, directory), { recursive: true })
    .filter((file) => file.endsWith(extension));
  const readSource = (file) => fs.readFileSync(path.join(MODULE_ROOT, directory, file), 'utf8');
  const moduleSource = readSource(files.find((file) => file.endsWith(`AppLockModule${extension}`)));

  for (const file of files) {
    test(`${path.basename(file)} has valid syntax`, () => {
      assert.deepEqual(findSyntaxErrors(parse(language, readSource(file)).root()), []);
    });
  }

  test(`the ${language} syntax check rejects an unclosed brace`, () => {
    const truncatedSource = moduleSource.trimEnd().slice(0, -1);

    assert.notDeepEqual(findSyntaxErrors(parse(language, truncatedSource).root()), []);
  });

  test(`${language} registers the module name that JavaScript requires`, () => {
    const name = adapter.find('const APP_LOCK_MODULE_NAME = $NAME').getMatch('NAME').text();

    assert.ok(moduleSource.includes(`Name("${name.slice(1, -1)}")`));
  });

  test(`${language} exports the functions that JavaScript calls, with the same arity`, () => {
    const exported = getExportedArities(parse(language, moduleSource).root(), parameterKind);

    assert.equal(exported.configure, 4);
    assert.deepEqual(exported, getCalledArities());
  });

  test(`${language} reads only texts that the interface documents`, () => {
    const pattern = /"((?:shield|notification)[A-Z]\w+|\w+Button|title)"/g;
    const names = files.flatMap((file) => [...readSource(file).matchAll(pattern)].map((m) => m[1]));

    assert.ok(names.includes('shieldTitle'));
    assert.deepEqual(
      names.filter((name) => !adapterSource.includes(`@property {string} ${name}`)),
      [],
    );
  });
}
