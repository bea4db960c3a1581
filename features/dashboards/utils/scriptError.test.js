import { MAX_SCRIPT_BYTES } from '../../../constants/limits';
import { TEMPLATES } from '../../../constants/templates';
import { findScriptError } from './scriptError';

test.each(Object.values(TEMPLATES).filter((template) => template.injectScript))(
    'accepts the script of the $name template',
    ({ injectScript }) => {
        expect(findScriptError(injectScript)).toBeNull();
    },
);

test('names the line of a syntax error', () => {
    expect(findScriptError('let count = 1;\ncount +* 2;')).toBe('Unexpected token on line 2.');
});

test.each(['alert(“hello”)', 'alert(‘hello’)', 'alert("hello”)'])(
    'names the curly quotes in %s',
    (script) => {
        expect(findScriptError(script)).toMatch(/on line 1\. Replace the curly quotes/);
    },
);

test('accepts curly quotes inside a string', () => {
    expect(findScriptError("document.title = 'It’s “late”';")).toBeNull();
});

test('accepts a script of exactly the size limit', () => {
    expect(findScriptError('//'.padEnd(MAX_SCRIPT_BYTES, 'a'))).toBeNull();
});

test('measures the size limit in bytes', () => {
    expect(findScriptError('//é'.padEnd(MAX_SCRIPT_BYTES, 'a'))).toMatch(/20 kB or less/);
});
