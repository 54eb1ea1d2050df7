import fc from 'fast-check';
import { getAttribute, XmlScanner } from '@/domain/formats/xml';

const XML = `<?xml version="1.0"?><m:a><!-- <skipped/> --><b name="x>y"/><![CDATA[<skipped/>]]></m:a>`;

function scanTagNames(chunks) {
  const names = [];
  const scanner = new XmlScanner(name => names.push(name));
  chunks.forEach(chunk => scanner.writeText(chunk));
  scanner.endInput();
  return names;
}

test('skips declarations, comments and CDATA', () => {
  expect(scanTagNames([XML])).toEqual(['a', 'b', '/a']);
});

test('reports the same tags wherever the input is split', () => {
  fc.assert(
    fc.property(fc.nat(XML.length), index => {
      expect(scanTagNames([XML.slice(0, index), XML.slice(index)])).toEqual(['a', 'b', '/a']);
    }),
  );
});

test.each([
  ['item objectid="7" id="3"/>', '3'],
  ["item id = '3'/>", '3'],
  ['item p:id="3"/>', '3'],
  ['item objectid="7"/>', undefined],
])('reads the id attribute of <%s', (source, expected) => {
  expect(getAttribute(source, 'id')).toBe(expected);
});
