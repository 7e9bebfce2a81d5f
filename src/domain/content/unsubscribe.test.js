import { chooseUnsubscribeMethod } from './unsubscribe';

const oneClickUrl = 'https://news.example/leave';
const mailtoUrl = 'mailto:leave@news.example';

test.each([
  [{ oneClickUrl, mailtoUrl, webUrl: oneClickUrl }, 'oneClick'],
  [{ mailtoUrl, webUrl: oneClickUrl }, 'mail'],
  [{ mailtoUrl: 'mailto:nobody', webUrl: oneClickUrl }, 'web'],
])('unsubscribes from %j by %s', (options, expectedKind) => {
  expect(chooseUnsubscribeMethod(options).kind).toBe(expectedKind);
});

test('mails only the address that the user confirms', () => {
  const { mail } = chooseUnsubscribeMethod({
    mailtoUrl: `${mailtoUrl},boss@work.example?bcc=ada@studio.example&subject=Stop`,
  });

  expect(mail).toEqual({
    to: [{ name: '', email: 'leave@news.example' }],
    subject: 'Stop',
    text: 'unsubscribe',
  });
});
