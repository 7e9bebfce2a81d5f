import { parseMailtoUrl } from './mailto';

const listEmails = (recipients) => recipients.map(({ email }) => email);

test('reads recipients, subject and body', () => {
  const fields = parseMailtoUrl(
    'MAILTO:a@x.example,b@x.example?to=c@x.example&CC=d@x.example&bcc=e@x.example&subject=Caf%C3%A9%20%26%20more&body=One%0D%0ATwo',
  );

  expect([fields.to, fields.cc, fields.bcc].map(listEmails)).toEqual([
    ['a@x.example', 'b@x.example', 'c@x.example'],
    ['d@x.example'],
    ['e@x.example'],
  ]);
  expect(fields).toMatchObject({ subject: 'Café & more', text: 'One\r\nTwo' });
});

test('keeps a plus sign', () => {
  expect(parseMailtoUrl('mailto:a+news@x.example?subject=1+1')).toMatchObject({
    to: [{ email: 'a+news@x.example' }],
    subject: '1+1',
  });
});

test('keeps a percent sign that starts no escape', () => {
  expect(parseMailtoUrl('mailto:?subject=50% off').subject).toBe('50% off');
});

test('ignores other fields and line breaks in the subject', () => {
  expect(
    parseMailtoUrl('mailto:?attach=/secret&from=b@x.example&subject=Hi%0D%0ABcc:%20c@x.example'),
  ).toEqual({
    to: [],
    cc: [],
    bcc: [],
    subject: 'Hi Bcc: c@x.example',
    text: '',
  });
});
