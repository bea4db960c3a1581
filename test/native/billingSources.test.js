import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

registerDynamicLanguage({ kotlin, swift });

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/expo-store-billing');

/** The parser recovers from a syntax error with an ERROR node, or an empty node for a missing token. */
function findErrorLines(node) {
    if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
    return node.children().flatMap(findErrorLines);
}

describe.each([
    ['swift', 'ios'],
    ['kotlin', 'android/src/main/java/expo/modules/storebilling'],
])('%s', (language, subdirectory) => {
    const directory = path.join(MODULE_DIRECTORY, subdirectory);
    const fileNames = readdirSync(directory).filter((name) => /\.(swift|kt)$/.test(name));
    const readSource = (fileName) => readFileSync(path.join(directory, fileName), 'utf8');
    const checkSyntax = (source) => findErrorLines(parse(language, source).root());

    test.each(fileNames)('%s has no syntax error', (fileName) => {
        expect(checkSyntax(readSource(fileName))).toEqual([]);
    });

    test('the syntax check detects a missing parenthesis', () => {
        expect(checkSyntax('print(max(1, 2)\n')).not.toEqual([]);
    });

    test('the module defines what the billing adapter calls', () => {
        const source = fileNames.map(readSource).join('\n');
        expect(source.match(/\b(Name|Events|AsyncFunction)\("\w+"\)/g)).toEqual([
            'Name("ExpoStoreBilling")',
            'Events("onPurchasesChange")',
            'AsyncFunction("getProductAsync")',
            'AsyncFunction("getEntitlementAsync")',
            'AsyncFunction("purchaseAsync")',
            'AsyncFunction("restoreAsync")',
        ]);
    });
});
