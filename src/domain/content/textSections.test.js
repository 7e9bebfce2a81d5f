import { Buffer } from 'node:buffer';

import { decodeTextSections } from './textSections';

test.each(['utf8', 'utf16le'])('decodes a %s file as a Windows editor saves it', (encoding) => {
  expect(decodeTextSections(new Uint8Array(Buffer.from('\ufeffGrüße\r\nAda\r\n', encoding)))).toEqual([
    'Grüße\nAda',
  ]);
});
