import { findScriptSyntaxError } from './scriptSyntax';

test.each(['await Promise.resolve();', 'if (!window.ready) return;', '// only a comment'])(
    'accepts the function body %j',
    (script) => {
        expect(findScriptSyntaxError(script)).toBeNull();
    },
);

test('names the line of a syntax error', () => {
    expect(findScriptSyntaxError('let a;\nlet b = ;')).toBe('Unexpected token on line 2');
});

test('rejects a script that would close the wrapper function', () => {
    expect(findScriptSyntaxError('})(); (() => {')).not.toBeNull();
});
